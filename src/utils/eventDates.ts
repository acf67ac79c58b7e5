import { format, isSameDay, max, parseISO, subDays, subMilliseconds } from 'date-fns'
import type { EventFields } from '@/types/api'

export type EventTimes = Pick<EventFields, 'start' | 'end' | 'allDay'>

/** A date without a time becomes local midnight, where `new Date` would make it UTC midnight. */
export const parseApiDate = (value: string): Date => parseISO(value)

/** The local day of `date`, as "2027-01-23". */
export const formatApiDate = (date: Date): string => format(date, 'yyyy-MM-dd')

/** A moment on the last day that the event occupies. The API's `end` is exclusive. */
export const getLastDay = ({ start, end, allDay }: EventTimes): Date => {
  const endDate = parseApiDate(end)
  return max([parseApiDate(start), allDay ? subDays(endDate, 1) : subMilliseconds(endDate, 1)])
}

export const isSingleDay = (times: EventTimes): boolean =>
  isSameDay(parseApiDate(times.start), getLastDay(times))
