import { addHours } from 'date-fns'
import { createEvent, createEventFields, createReview } from '@/testing/factories'
import type { EventFields, Review } from '@/types/api'
import { createDateFormat } from '@/utils/dateFormat'
import { describeExpiry, summarizeReview } from './describeReview'

const dateFormat = createDateFormat({ locale: 'en-GB', uses24HourClock: true })
const times = { start: '2027-01-12T15:40:00Z', end: '2027-01-12T16:40:00Z' }

const summarizeUpdate = (changes: Partial<EventFields>, changedFields: Review['changedFields']) =>
  summarizeReview(
    createReview({
      kind: 'update',
      current: createEvent({ ...times, location: 'Room 1' }),
      proposed: createEventFields({ ...times, ...changes }),
      changedFields,
    }),
    dateFormat,
  )

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') }))
afterEach(() => jest.useRealTimers())

test('an unusable date is not shown', () => {
  const review = createReview({ reasons: [{ code: 'unusable_date', message: 'Choose the date.' }] })

  expect(summarizeReview(review, dateFormat)).toEqual({ after: 'Date unclear' })
})

test('a move within the day gives both times', () => {
  expect(summarizeUpdate({ start: '2027-01-12T16:20:00Z' }, ['start'])).toEqual({
    prefix: '12 Jan, ',
    before: '15:40',
    after: '16:20',
  })
})

test('a move to another day gives both days', () => {
  expect(summarizeUpdate({ start: '2027-01-14T15:40:00Z' }, ['start'])).toEqual({
    before: '12 Jan',
    after: 'Thu 14 Jan, 15:40',
  })
})

test('a change of location gives both locations', () => {
  expect(summarizeUpdate({ location: 'Room 2' }, ['location'])).toMatchObject({
    before: 'Room 1',
    after: 'Room 2',
  })
})

test('a missing time is named', () => {
  const review = createReview({
    proposed: createEventFields({ start: '2027-01-29', end: '2027-01-30', allDay: true }),
    reasons: [{ code: 'missing_time', message: 'No time given' }],
  })

  expect(summarizeReview(review, dateFormat)).toEqual({ after: 'Fri 29 Jan · no time given' })
})

test.each([
  [73, null],
  [72, 'Expires in 3 days'],
  [30, 'Expires in 1 day'],
  [5, 'Expires in 5 hours'],
  [0, 'Expires in 1 hour'],
])('with %d hours left the expiry notice is %s', (hourCount, expected) => {
  const review = createReview({ expiresAt: addHours(new Date(), hourCount).toISOString() })

  expect(describeExpiry(review)).toBe(expected)
})
