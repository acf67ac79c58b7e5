import { Card } from '@/components/Card'
import { Section } from '@/components/Section'
import { TextButton } from '@/components/TextButton'
import { formatCount } from '@/utils/formatCount'
import { useQuickApproval } from '../hooks/useReviewDecisions'
import type { ReviewGroup } from '../utils/groupReviews'
import { getSourceTitle } from '../utils/sourceKinds'
import { AnimatedItem } from './AnimatedItem'
import { ReviewRow } from './ReviewRow'

interface Props {
  group: ReviewGroup
  /** The next page may hold more of the group's events. */
  isPartial: boolean
}

export const ReviewGroupSection = ({ group: { isOneItem, reviews }, isPartial }: Props) => {
  const approval = useQuickApproval()
  const card = (
    <Card>
      {reviews.map(review => (
        <AnimatedItem key={review.id}>
          <ReviewRow review={review} />
        </AnimatedItem>
      ))}
    </Card>
  )
  const source = reviews[0]?.source
  if (!isOneItem || !source) {
    return card
  }

  const sourceTitle = getSourceTitle(source)
  const approvable = reviews.filter(review => review.canQuickApprove)
  const remainingCount = reviews.length - approvable.length
  const label = remainingCount === 0 && !isPartial ? 'Approve all' : `Approve ${approvable.length}`
  return (
    <Section
      title={isPartial ? sourceTitle : `${sourceTitle} · ${formatCount(reviews.length, 'event')}`}
      action={
        approvable.length > 0 && (
          <TextButton
            label={label}
            accessibilityLabel={`${label} from ${sourceTitle}`}
            variant="captionStrong"
            isPending={approval.isPending}
            onPress={() => approval.run(approvable)}
          />
        )
      }
      footnote={
        approvable.length > 0 && remainingCount > 0
          ? `“${label}” adds those that lack only a time. Open the rest to check them.`
          : undefined
      }>
      {card}
    </Section>
  )
}
