import { useState } from 'react'
import { getData } from '@/api/client'
import { useResource } from '@/api/useResource'
import { ResourceView } from '@/components/ResourceView'
import { Screen } from '@/components/Screen'
import { Skeleton } from '@/components/Skeleton'
import { HandledReview } from '@/features/review/components/HandledReview'
import { PendingReview } from '@/features/review/components/PendingReview'
import type { RootScreenProps } from '@/navigation/types'

export const ReviewDetailScreen = ({ route }: RootScreenProps<'ReviewDetail'>) => {
  const { reviewId } = route.params
  const resource = useResource({
    key: ['reviews', reviewId],
    load: api =>
      getData(api.GET('/reviews/{review_id}', { params: { path: { review_id: reviewId } } })),
    isPersisted: false,
  })
  // A copy from an earlier visit may show a decision that has since been undone.
  const [openedAt] = useState(Date.now)
  const isOutdated = resource.isLoading && (resource.updatedAt ?? 0) < openedAt
  const review = isOutdated && resource.data?.state !== 'pending' ? undefined : resource.data

  if (!review) {
    return (
      <Screen>
        <ResourceView resource={resource}>{() => <Skeleton />}</ResourceView>
      </Screen>
    )
  }
  return review.state === 'pending' ? (
    <PendingReview key={review.id} review={review} />
  ) : (
    <HandledReview key={review.id} review={review} state={review.state} />
  )
}
