import type { Outcome, SourceItemDetail } from '@/types/api'
import { formatCount } from '@/utils/formatCount'

export const filterOutcomes = (item: SourceItemDetail, kind: Outcome['kind']) =>
  item.outcomes.filter(outcome => outcome.kind === kind)

/** One line, such as "Added to Family" or "Added to Family: 2 events, 1 more in Review". */
export const describeScanResult = (item: SourceItemDetail): string => {
  const added = filterOutcomes(item, 'added')
  const heldCount = filterOutcomes(item, 'review').length
  if (added[0]) {
    const isOnlyEvent = added.length === 1 && heldCount === 0
    const heldText = heldCount > 0 ? `, ${heldCount} more in Review` : ''
    return isOnlyEvent
      ? added[0].message
      : `${added[0].message}: ${formatCount(added.length, 'event')}${heldText}`
  }
  if (heldCount > 0) {
    return `${formatCount(heldCount, 'event')} waiting in Review`
  }
  return item.error ?? item.outcomes[0]?.message ?? 'Nothing was added'
}

/** The review to open at once: the item gave one event, and that event is held. */
export const getOnlyReviewId = ({ outcomes }: SourceItemDetail): string | null =>
  outcomes.length === 1 && outcomes[0]?.kind === 'review' ? outcomes[0].reviewId : null
