import { useEffect, useRef } from 'react'
import { usePendingReviews, useRecentOutcomes } from './resources'
import { useResourceCache } from './useResourceCache'

export const POLL_INTERVAL_MS = 10_000

/**
 * Reloads the lists when an item arrives or finishes. Every item changes one of the Review counts
 * or adds a recent outcome, which the server commits together with the event that it filed.
 */
export const useInboxPolling = () => {
  const { invalidate } = useResourceCache()
  const page = usePendingReviews(POLL_INTERVAL_MS).firstPage
  const outcomes = useRecentOutcomes(POLL_INTERVAL_MS).firstPage?.items
  const snapshot =
    page &&
    outcomes &&
    [
      page.pendingCount,
      page.cardCount,
      page.processingCount,
      ...outcomes.map(({ id }) => id),
    ].join()
  const previousSnapshot = useRef(snapshot)

  useEffect(() => {
    if (previousSnapshot.current !== undefined && previousSnapshot.current !== snapshot) {
      invalidate(['me', 'calendars', 'events', 'sourceItems'])
    }
    previousSnapshot.current = snapshot
  }, [snapshot, invalidate])
}
