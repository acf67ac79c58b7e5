// An alert is a number of minutes before the start. An all-day event starts at midnight, so its
// alerts name a day and a time: -540 is 9:00 on the day, and 900 is 9:00 on the day before.
import { addMinutes, formatDuration, set, subDays, subMinutes } from 'date-fns'
import { daysInWeek, minutesInDay, minutesInHour } from 'date-fns/constants'
import type { DateFormat } from '@/utils/dateFormat'

const MORNING_MINUTES = 9 * minutesInHour
const EVENING_MINUTES = 18 * minutesInHour

const TIMED_PRESETS = [0, 15, 30, 60, 120, ...[1, 2, daysInWeek].map(days => days * minutesInDay)]
const ALL_DAY_PRESETS = [
  -MORNING_MINUTES,
  minutesInDay - EVENING_MINUTES,
  ...[1, 2, daysInWeek].map(days => days * minutesInDay - MORNING_MINUTES),
]

export const getAlertPresets = (isAllDay: boolean) => (isAllDay ? ALL_DAY_PRESETS : TIMED_PRESETS)

const splitAllDayAlert = (alertMinutes: number) => {
  const dayCount = Math.ceil(alertMinutes / minutesInDay)
  return { dayCount, minuteOfDay: dayCount * minutesInDay - alertMinutes }
}

/** The nearest equivalent of an alert once its event becomes all-day, or stops being so. */
export const convertAlert = (alertMinutes: number, toAllDay: boolean): number =>
  toAllDay
    ? Math.floor(alertMinutes / minutesInDay) * minutesInDay - MORNING_MINUTES
    : splitAllDayAlert(alertMinutes).dayCount * minutesInDay || minutesInHour

/** An all-day alert keeps its time of day across a clock change. */
export const getAlertTime = (start: Date, alertMinutes: number, isAllDay: boolean): Date => {
  if (!isAllDay) {
    return subMinutes(start, alertMinutes)
  }
  const { dayCount, minuteOfDay } = splitAllDayAlert(alertMinutes)
  return set(subDays(start, dayCount), { hours: 0, minutes: minuteOfDay })
}

const describeOffset = (minuteCount: number) => {
  const dayCount = Math.floor(Math.abs(minuteCount) / minutesInDay)
  const minutesOfDay = Math.abs(minuteCount) % minutesInDay
  const duration = formatDuration({
    ...(dayCount % daysInWeek === 0 ? { weeks: dayCount / daysInWeek } : { days: dayCount }),
    hours: Math.floor(minutesOfDay / minutesInHour),
    minutes: minutesOfDay % minutesInHour,
  })
  return `${duration} ${minuteCount > 0 ? 'before' : 'after'}`
}

/** "1 hour before", or "1 day before, 9:00 am" for an all-day event. */
export const describeAlert = (
  alertMinutes: number | null,
  isAllDay: boolean,
  { formatTime }: DateFormat,
): string => {
  if (alertMinutes === null) {
    return 'None'
  }
  if (!isAllDay) {
    return alertMinutes === 0 ? 'At the start' : describeOffset(alertMinutes)
  }
  const { dayCount, minuteOfDay } = splitAllDayAlert(alertMinutes)
  const day = dayCount === 0 ? 'On the day' : describeOffset(dayCount * minutesInDay)
  return `${day}, ${formatTime(addMinutes(new Date(2000, 0, 1), minuteOfDay))}`
}
