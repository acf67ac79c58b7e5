import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import { usePendingReviews } from '@/api/resources'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { Section } from '@/components/Section'
import type { Outcome } from '@/types/api'
import { ScannedEventRow } from './ScannedEventRow'

/** An item's events, grouped by what became of them. */
export const ScanOutcomes = ({ outcomes }: { outcomes: Outcome[] }) => {
  const pendingReviews = usePendingReviews()
  // Only a complete and current list shows that a review is no longer pending.
  const isReviewed = (reviewId: string) =>
    !pendingReviews.error &&
    !pendingReviews.hasMore &&
    pendingReviews.data?.every(({ id }) => id !== reviewId)
  const getHeading = ({ reviewId, message }: Outcome) =>
    reviewId && isReviewed(reviewId) ? 'Reviewed' : message
  const isAdded = (outcome: Outcome) => outcome.kind === 'added'
  const sortedOutcomes = [...outcomes.filter(isAdded), ...outcomes.filter(item => !isAdded(item))]
  const headings = [...new Set(sortedOutcomes.map(getHeading))]
  const [onlyOutcome] = outcomes.length === 1 ? outcomes : []

  if (onlyOutcome?.eventId) {
    return (
      <>
        {onlyOutcome.kind === 'duplicate' && (
          <Banner icon={CalendarCheck} message={onlyOutcome.message} />
        )}
        <Card>
          <ScannedEventRow outcome={onlyOutcome} isProminent />
        </Card>
      </>
    )
  }
  return headings.map(heading => (
    <Section key={heading} title={heading}>
      <Card>
        {outcomes
          .filter(outcome => getHeading(outcome) === heading)
          .map(outcome => (
            <ScannedEventRow key={outcome.id} outcome={outcome} isProminent={false} />
          ))}
      </Card>
    </Section>
  ))
}
