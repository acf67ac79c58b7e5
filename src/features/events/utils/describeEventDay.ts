import type { DateFormat } from '@/utils/dateFormat'
import { getLastDay, parseApiDate } from '@/utils/eventDates'
import { type EventDay, fillsDay, MAX_REPEATED_DAY_COUNT } from './eventDays'

/** The one or two lines of an agenda row's time column. */
export const describeTimes = (eventDay: EventDay, { formatTime }: DateFormat): string[] => {
  const { event, dayIndex, dayCount } = eventDay
  if (fillsDay(eventDay)) {
    return ['All day']
  }
  const start = formatTime(parseApiDate(event.start))
  const end = formatTime(parseApiDate(event.end))
  if (dayIndex > 0) {
    return ['Ends', end]
  }
  return dayCount === 1 && event.start !== event.end ? [start, end] : [start]
}

/** "Day 2 of 5" or "Until 26 Mar", and undefined for an event within one day. */
export const describeSpan = (
  { event, dayIndex, dayCount }: EventDay,
  { formatShortDate }: DateFormat,
): string | undefined => {
  if (dayCount === 1) {
    return undefined
  }
  if (dayCount <= MAX_REPEATED_DAY_COUNT) {
    return `Day ${dayIndex + 1} of ${dayCount}`
  }
  return dayIndex === dayCount - 1 ? 'Last day' : `Until ${formatShortDate(getLastDay(event))}`
}
