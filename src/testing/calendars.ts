import { fireEvent, screen } from '@testing-library/react-native'
import type { CalendarEvent, EventDetail } from '@/types/api'
import { getLastDay, parseApiDate } from '@/utils/eventDates'
import { createEventDetail } from './factories'
import type { TestApp } from './renderApp'

/** Makes it Monday 11 January 2027, 9:41, in each test of the file. Time still passes. */
export const fixClockInEachTest = () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 9, 41), advanceTimers: true }))
  afterEach(() => jest.useRealTimers())
}

export const createDentistEvent = (overrides: Partial<EventDetail> = {}) =>
  createEventDetail({
    id: 'dentist',
    title: 'Dentist',
    start: '2027-01-12T15:40:00Z',
    end: '2027-01-12T16:40:00Z',
    location: '14 Bridge Street',
    ...overrides,
  })

/** The occurrence on 16 January of a weekly series. */
export const createSwimmingOccurrence = (overrides: Partial<EventDetail> = {}) =>
  createEventDetail({
    id: 'swimming',
    title: 'Swimming',
    start: '2027-01-16T09:00:00Z',
    end: '2027-01-16T09:30:00Z',
    rrule: 'FREQ=WEEKLY;BYDAY=SA;UNTIL=20270327',
    occurrenceDate: '2027-01-16',
    ...overrides,
  })

/** Answers an agenda query as the server does, from `events` in order of start. */
export const selectEventPage = (events: CalendarEvent[], query: Record<string, string>) => {
  const { from, to, q = '', order, cursor = 0, limit = 50 } = query
  const matches = events.filter(
    event =>
      (!from || getLastDay(event) >= parseApiDate(from)) &&
      (!to || parseApiDate(event.start) < parseApiDate(to)) &&
      event.title.toLowerCase().includes(q.toLowerCase()),
  )
  const end = Number(cursor) + Number(limit)
  return {
    items: (order === 'desc' ? matches.reverse() : matches).slice(Number(cursor), end),
    nextCursor: end < matches.length ? String(end) : null,
  }
}

/** Launches the app and opens its first calendar, which has `events`. */
export const openCalendar = async (app: TestApp, events: CalendarEvent[] = []) => {
  app.server.on('GET /calendars/{calendar_id}/events', ({ query }) =>
    selectEventPage(events, query),
  )
  await app.launch()
  fireEvent.press((await screen.findAllByRole('button', { name: /, (Owner|Co-owner)/ }))[0]!)
  await screen.findByRole('button', { name: 'Calendar options' })
  return app
}
