import { addDays, addHours, formatISO, isToday, setHours, startOfHour } from 'date-fns'
import type { EventFields } from '@/types/api'
import { formatApiDate, parseApiDate } from '@/utils/eventDates'
import { DEFAULT_START_HOUR, type EventValues } from './eventDraft'

/** The next full hour today, and the morning on any other day. */
export const suggestStart = (day: Date): string =>
  formatISO(isToday(day) ? startOfHour(addHours(new Date(), 1)) : setHours(day, DEFAULT_START_HOUR))

/** Completes `fields`. A `start` without a time makes the event all-day. */
export const createNewEventValues = (
  fields: Partial<EventFields>,
  calendarId: string | null,
  deviceZone: string,
): EventValues => {
  const start = fields.start ?? suggestStart(new Date())
  const allDay = !start.includes('T')
  const startDate = parseApiDate(start)
  const defaultEnd = allDay
    ? formatApiDate(addDays(startDate, 1))
    : formatISO(addHours(startDate, 1))
  return {
    title: fields.title ?? '',
    location: fields.location ?? null,
    notes: fields.notes ?? null,
    rrule: fields.rrule ?? null,
    alertMinutes: fields.alertMinutes ?? null,
    start,
    end: fields.end ?? defaultEnd,
    allDay,
    timezone: fields.timezone ?? deviceZone,
    calendarId,
  }
}
