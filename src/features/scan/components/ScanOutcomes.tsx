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
  const getHeading = ({ reviewId, message }: Outcome) => {
    const isPending = pendingReviews.data?.some(({ id }) => id === reviewId) ?? true
    return reviewId && !isPending && !pendingReviews.hasMore ? 'Reviewed' : message
  }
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
