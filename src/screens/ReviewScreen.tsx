import { ResourceView } from '@/components/ResourceView'
import { Screen } from '@/components/Screen'
import { NotificationPrompt } from '@/features/account/components/NotificationPrompt'
import { AnimatedItem } from '@/features/review/components/AnimatedItem'
import { FailureRow } from '@/features/review/components/FailureRow'
import { OutcomeRow } from '@/features/review/components/OutcomeRow'
import { PagedSection } from '@/features/review/components/PagedSection'
import { PendingReviews } from '@/features/review/components/PendingReviews'
import { ProcessingCard } from '@/features/review/components/ProcessingCard'
import { useReviewLists } from '@/features/review/hooks/useReviewLists'

export const ReviewScreen = () => {
  const { pending, processing, failed, recent, refresh } = useReviewLists()
  const hasOtherContent = [processing, failed, recent].some(list => list.data?.length)
  return (
    <Screen title="Review" resource={{ refresh, updatedAt: pending.updatedAt }}>
      <ResourceView resource={pending}>
        {() => (
          <>
            <NotificationPrompt />
            {processing.data?.length ? (
              <AnimatedItem>
                <ProcessingCard items={processing.data} />
              </AnimatedItem>
            ) : null}
            <PendingReviews resource={pending} hasOtherContent={hasOtherContent} />
            <PagedSection
              title="Couldn't be added"
              resource={failed}
              renderItem={item => <FailureRow item={item} />}
            />
            <PagedSection
              title="Recently added"
              resource={recent}
              renderItem={outcome => <OutcomeRow outcome={outcome} />}
            />
          </>
        )}
      </ResourceView>
    </Screen>
  )
}
