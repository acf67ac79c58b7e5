// Uses Intl.DateTimeFormat.format alone: Hermes has no formatRange or Intl.RelativeTimeFormat.
import {
  differenceInCalendarDays,
  differenceInMinutes,
  formatDistanceStrict,
  isThisYear,
  isToday,
} from 'date-fns'
import { minutesInDay, minutesInHour } from 'date-fns/constants'
import { type EventTimes, getLastDay, isSingleDay, parseApiDate } from './eventDates'

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' }

/** "Yesterday", "Today" or "Tomorrow", and undefined for any other day. */
export const getRelativeDayName = (date: Date): string | undefined =>
  RELATIVE_DAY_NAMES[differenceInCalendarDays(date, new Date())]

/** "now", "5m", "3h" or "2d". */
export const formatAge = (date: Date): string => {
  const minuteCount = differenceInMinutes(new Date(), date)
  if (minuteCount >= minutesInDay) {
    return `${Math.floor(minuteCount / minutesInDay)}d`
  }
  if (minuteCount >= minutesInHour) {
    return `${Math.floor(minuteCount / minutesInHour)}h`
  }
  return minuteCount >= 1 ? `${minuteCount}m` : 'now'
}

/** "just now" or "2 days ago". */
export const formatTimeAgo = (date: Date): string =>
  differenceInMinutes(new Date(), date) < 1
    ? 'just now'
    : formatDistanceStrict(date, new Date(), { addSuffix: true, roundingMethod: 'floor' })

interface Settings {
  locale: string
  uses24HourClock: boolean
}

/** The examples below are for en-GB. A day outside the current year also gets its year. */
export const createDateFormat = ({ locale, uses24HourClock }: Settings) => {
  const createFormatter = (options: Intl.DateTimeFormatOptions) => {
    const formatter = new Intl.DateTimeFormat(locale, options)
    return (date: Date) => formatter.format(date)
  }
  const createDayFormatter = (options: Intl.DateTimeFormatOptions) => {
    const formatWithoutYear = createFormatter({ ...options, day: 'numeric' })
    const formatWithYear = createFormatter({ ...options, day: 'numeric', year: 'numeric' })
    return (date: Date) => (isThisYear(date) ? formatWithoutYear(date) : formatWithYear(date))
  }

  const formatTime = createFormatter({
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  })
  const formatDay = createDayFormatter({ weekday: 'short', month: 'short' })
  const formatShortDate = createDayFormatter({ month: 'short' })

  const formatEventTime = (times: EventTimes) => {
    const start = parseApiDate(times.start)
    const end = parseApiDate(times.end)
    const startDay = formatDay(start)
    if (times.allDay) {
      return isSingleDay(times) ? startDay : `${startDay} – ${formatDay(getLastDay(times))}`
    }
    const endDay = isSingleDay(times) ? '' : `${formatDay(end)}, `
    return `${startDay}, ${formatTime(start)} – ${endDay}${formatTime(end)}`
  }

  return {
    /** "3:40 pm" or "15:40" */
    formatTime,
    /** "Sat 23 Jan" */
    formatDay,
    /** "Saturday 23 January" */
    formatLongDay: createDayFormatter({ weekday: 'long', month: 'long' }),
    /** "23 Jan" */
    formatShortDate,
    /** "23 January" */
    formatLongDate: createDayFormatter({ month: 'long' }),
    /** "23 Jan 2027" */
    formatDate: createFormatter({ day: 'numeric', month: 'short', year: 'numeric' }),
    /** "January 2027" */
    formatMonthAndYear: createFormatter({ month: 'long', year: 'numeric' }),
    /** "Jan" */
    formatMonth: createFormatter({ month: 'short' }),
    /** "Sat" */
    formatWeekday: createFormatter({ weekday: 'short' }),
    /** "Saturday" */
    formatLongWeekday: createFormatter({ weekday: 'long' }),
    /** "S" */
    formatWeekdayInitial: createFormatter({ weekday: 'narrow' }),
    /** "9:12 am" today, otherwise "9 Jan, 9:12 am" */
    formatTimestamp: (date: Date) =>
      isToday(date) ? formatTime(date) : `${formatShortDate(date)}, ${formatTime(date)}`,
    /** "Today, 9:41 am" or "Sat 23 Jan, 9:41 am" */
    formatDayAndTime: (date: Date) =>
      `${getRelativeDayName(date) ?? formatDay(date)}, ${formatTime(date)}`,
    /** "Sat 23 Jan, 11:00 am – 3:00 pm", "Fri 29 Jan" or "Mon 15 Feb – Fri 19 Feb" */
    formatEventTime,
  }
}

export type DateFormat = ReturnType<typeof createDateFormat>
