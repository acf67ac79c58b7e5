import type { CalendarEvent } from '@/types/api'
import { formatApiDate, parseApiDate } from '@/utils/eventDates'
import { type EventDay, fillsDay, getEventKey, listEventDays } from './eventDays'

/** The agenda is one flat list, so that a day with hundreds of events is virtualized too. */
export type AgendaRow =
  | { kind: 'header'; key: string; date: string }
  | { kind: 'emptyDay'; key: string }
  | { kind: 'event'; key: string; eventDay: EventDay; isFirst: boolean; isLast: boolean }

export const getStartDate = (event: CalendarEvent) => formatApiDate(parseApiDate(event.start))

/**
 * The days of `events`, which are in order of start, from `firstDate` on. While there are more
 * pages, the list stops at the last start, because the days after it are still incomplete.
 */
export const listDaysFrom = (events: CalendarEvent[], firstDate: string, hasMore: boolean) => {
  const lastEvent = events.at(-1)
  const lastDate = hasMore && lastEvent ? getStartDate(lastEvent) : null
  return events
    .flatMap(event => listEventDays(event, firstDate))
    .filter(
      ({ date }) => date >= firstDate && (!lastDate || date <= lastDate || date === firstDate),
    )
}

export const listDaysBefore = (events: CalendarEvent[], endDate: string) =>
  events.flatMap(event => listEventDays(event)).filter(({ date }) => date < endDate)

const createDayRows = (date: string, eventDays: EventDay[]): AgendaRow[] => {
  const sortedDays = [...eventDays.filter(fillsDay), ...eventDays.filter(day => !fillsDay(day))]
  const eventRows = sortedDays.map((eventDay, index): AgendaRow => ({
    kind: 'event',
    key: `${date}/${getEventKey(eventDay.event)}`,
    eventDay,
    isFirst: index === 0,
    isLast: index === sortedDays.length - 1,
  }))
  const emptyRow: AgendaRow = { kind: 'emptyDay', key: `${date}/empty` }
  return [{ kind: 'header', key: date, date }, ...(eventRows.length > 0 ? eventRows : [emptyRow])]
}

/** Groups by day, with all-day events first. `requiredDate` is listed even if it has no events. */
export const createAgendaRows = (eventDays: EventDay[], requiredDate?: string): AgendaRow[] => {
  const daysByDate = new Map<string, EventDay[]>(requiredDate ? [[requiredDate, []]] : [])
  // An event that moves between the requests for two pages is in both.
  const uniqueDays = new Map(eventDays.map(day => [`${day.date}/${getEventKey(day.event)}`, day]))
  for (const eventDay of uniqueDays.values()) {
    daysByDate.set(eventDay.date, [...(daysByDate.get(eventDay.date) ?? []), eventDay])
  }
  return [...daysByDate.keys()]
    .sort()
    .flatMap(date => createDayRows(date, daysByDate.get(date) ?? []))
}
