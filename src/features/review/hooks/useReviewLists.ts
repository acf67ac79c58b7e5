import { getData } from '@/api/client'
import { usePendingReviews, useRecentOutcomes } from '@/api/resources'
import { usePagedResource } from '@/api/useResource'
import type { SourceItem } from '@/types/api'

const PROCESSING_POLL_INTERVAL_MS = 2_000

const useSourceItems = (status: SourceItem['status']) =>
  usePagedResource({
    key: ['sourceItems', 'list', status],
    loadPage: (api, cursor) =>
      getData(api.GET('/source-items', { params: { query: { status, cursor } } })),
  })

/** Everything that the Review screen lists. */
export const useReviewLists = () => {
  const processing = useSourceItems('processing')
  // `useInboxPolling` reloads the other lists whenever the counts in this one change.
  const pending = usePendingReviews(
    processing.data?.length ? PROCESSING_POLL_INTERVAL_MS : undefined,
  )
  const failed = useSourceItems('failed')
  const recent = useRecentOutcomes()
  const refresh = () =>
    Promise.all([pending, processing, failed, recent].map(resource => resource.refresh()))
  return { pending, processing, failed, recent, refresh }
}

export type ReviewLists = ReturnType<typeof useReviewLists>
