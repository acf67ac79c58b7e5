import { addDays, differenceInCalendarDays, startOfDay } from 'date-fns'
import type { CalendarEvent } from '@/types/api'
import { formatApiDate, getLastDay, parseApiDate } from '@/utils/eventDates'

/** A longer event, such as a school term, would fill the agenda if it were listed on every day. */
export const MAX_REPEATED_DAY_COUNT = 14

/** One day of an event. */
export interface EventDay {
  event: CalendarEvent
  /** Such as "2027-01-23". These sort as text. */
  date: string
  /** 0 on the event's first day. */
  dayIndex: number
  dayCount: number
}

export const getEventKey = ({ id, occurrenceDate }: CalendarEvent) => `${id}/${occurrenceDate}`

export const isSeries = (event: CalendarEvent) => event.rrule !== null

export const hasEnded = (event: CalendarEvent, now: Date) => parseApiDate(event.end) < now

/**
 * The days on which an event is listed. A long event has only its first and last day, and
 * `ongoingDate` if it is in progress then.
 */
export const listEventDays = (event: CalendarEvent, ongoingDate?: string): EventDay[] => {
  const firstDay = startOfDay(parseApiDate(event.start))
  const lastIndex = differenceInCalendarDays(getLastDay(event), firstDay)
  const dayCount = lastIndex + 1
  const ongoingIndex = ongoingDate
    ? differenceInCalendarDays(parseApiDate(ongoingDate), firstDay)
    : 0
  const dayIndexes =
    dayCount <= MAX_REPEATED_DAY_COUNT
      ? Array.from({ length: dayCount }, (_, index) => index)
      : [0, ...(ongoingIndex > 0 && ongoingIndex < lastIndex ? [ongoingIndex] : []), lastIndex]
  return dayIndexes.map(dayIndex => ({
    event,
    date: formatApiDate(addDays(firstDay, dayIndex)),
    dayIndex,
    dayCount,
  }))
}

/** True on the days that an event fills: all of an all-day event's, and a timed one's middle days. */
export const fillsDay = ({ event, dayIndex, dayCount }: EventDay) =>
  event.allDay || (dayIndex > 0 && dayIndex < dayCount - 1)

export const countEventsByDate = (events: CalendarEvent[]): Map<string, number> => {
  const counts = new Map<string, number>()
  for (const { date } of events.flatMap(event => listEventDays(event))) {
    counts.set(date, (counts.get(date) ?? 0) + 1)
  }
  return counts
}
