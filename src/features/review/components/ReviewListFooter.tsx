import { Button } from '@/components/Button'
import { useOnlineGuard } from '@/hooks/useOnlineGuard'
import type { ReviewLists } from '../hooks/useReviewLists'
import { FailureRow } from './FailureRow'
import { NothingToReview } from './NothingToReview'
import { OutcomeRow } from './OutcomeRow'
import { PagedSection } from './PagedSection'

/** Everything below the pending items. */
export const ReviewListFooter = ({ pending, processing, failed, recent }: ReviewLists) => {
  const guardOnline = useOnlineGuard()
  const hasOtherItems = [processing, failed, recent].some(list => list.data?.length)
  return (
    <>
      {pending.data?.length === 0 && <NothingToReview isCompact={hasOtherItems} />}
      {pending.hasMore && (
        <Button
          label="Show more"
          variant="secondary"
          isCompact
          isPending={pending.isLoadingMore}
          onPress={guardOnline(pending.loadMore)}
        />
      )}
      <PagedSection
        title="Couldn’t be added"
        resource={failed}
        renderItem={item => <FailureRow item={item} />}
      />
      <PagedSection
        title="Recently added"
        resource={recent}
        renderItem={outcome => <OutcomeRow outcome={outcome} />}
      />
    </>
  )
}
