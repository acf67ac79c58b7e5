import { differenceInHours, isSameDay } from 'date-fns'
import type { Tone } from '@/theme'
import type { EventFields, Review } from '@/types/api'
import type { DateFormat } from '@/utils/dateFormat'
import { isSingleDay, parseApiDate } from '@/utils/eventDates'
import { formatCount } from '@/utils/formatCount'

const EXPIRY_NOTICE_HOURS = 3 * 24

/** A row's second line. An update has `before`, which `after` replaces. */
export interface ReviewSummary {
  prefix?: string
  before?: string
  after: string
}

export const getReviewKind = (review: Review): { label: string; title: string; tone: Tone } => {
  if (review.isCancellation) {
    return { label: 'Cancelled', title: 'Cancellation', tone: 'danger' }
  }
  return review.kind === 'update'
    ? { label: 'Update', title: 'Update', tone: 'warning' }
    : { label: 'New', title: 'New event', tone: 'action' }
}

export const formatStart = (fields: EventFields, format: DateFormat) => {
  const start = parseApiDate(fields.start)
  return fields.allDay
    ? format.formatEventTime(fields)
    : `${format.formatDay(start)}, ${format.formatTime(start)}`
}

const summarizeMove = (
  current: EventFields,
  proposed: EventFields,
  format: DateFormat,
): ReviewSummary => {
  const oldStart = parseApiDate(current.start)
  const newStart = parseApiDate(proposed.start)
  if (!isSameDay(oldStart, newStart)) {
    return { before: format.formatShortDate(oldStart), after: formatStart(proposed, format) }
  }
  return {
    prefix: `${format.formatShortDate(newStart)}, `,
    before: current.allDay ? 'all day' : format.formatTime(oldStart),
    after: proposed.allDay ? 'all day' : format.formatTime(newStart),
  }
}

const hasReason = (review: Review, code: string) =>
  review.reasons.some(reason => reason.code === code)

export const summarizeReview = (review: Review, format: DateFormat): ReviewSummary => {
  // The proposal then has the day of its arrival, which is not the event's.
  if (hasReason(review, 'unusable_date')) {
    return { after: 'Date unclear' }
  }
  const { current, proposed, changedFields } = review
  const start = formatStart(proposed, format)
  if (!current || review.isCancellation) {
    // Nobody expects a time for an event of several days.
    const lacksTime = proposed.allDay && isSingleDay(proposed) && hasReason(review, 'missing_time')
    return { after: lacksTime ? `${start} · no time given` : start }
  }

  const day = format.formatShortDate(parseApiDate(proposed.start))
  if (changedFields.includes('start')) {
    return summarizeMove(current, proposed, format)
  }
  if (changedFields.includes('location')) {
    const before = current.location ?? undefined
    return { prefix: `${day}, `, before, after: proposed.location ?? 'no place' }
  }
  if (changedFields.includes('end')) {
    return { after: format.formatEventTime(proposed) }
  }
  return { after: start }
}

/** "Expires in 2 days" during an item's last three days, and null before. */
export const describeExpiry = ({ expiresAt }: Review): string | null => {
  const hourCount = differenceInHours(new Date(expiresAt), new Date(), { roundingMethod: 'ceil' })
  if (hourCount > EXPIRY_NOTICE_HOURS) {
    return null
  }
  return hourCount < 24
    ? `Expires in ${formatCount(Math.max(hourCount, 1), 'hour')}`
    : `Expires in ${formatCount(Math.floor(hourCount / 24), 'day')}`
}
