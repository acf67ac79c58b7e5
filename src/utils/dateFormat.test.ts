import { subMinutes } from 'date-fns'
import { createDateFormat, formatAge, getRelativeDayName } from './dateFormat'
import { parseApiDate } from './eventDates'

const NOW = new Date('2027-01-11T09:41:00Z')
jest.useFakeTimers({ now: NOW })

const british = createDateFormat({ locale: 'en-GB', uses24HourClock: true })

test.each([
  ['2027-01-23T11:00Z', '2027-01-23T15:00Z', false, 'Sat 23 Jan, 11:00 – 15:00'],
  ['2027-01-23T22:00Z', '2027-01-24T00:00Z', false, 'Sat 23 Jan, 22:00 – 00:00'],
  ['2027-01-23T22:00Z', '2027-01-24T02:00Z', false, 'Sat 23 Jan, 22:00 – Sun 24 Jan, 02:00'],
  ['2027-07-03T09:00-04:00', '2027-07-03T10:00-04:00', false, 'Sat 3 Jul, 14:00 – 15:00'],
  ['2027-01-29', '2027-01-30', true, 'Fri 29 Jan'],
  ['2027-02-15', '2027-02-20', true, 'Mon 15 Feb – Fri 19 Feb'],
  ['2027-03-28', '2027-03-29', true, 'Sun 28 Mar'],
])('an event from %s to %s with allDay=%s reads "%s"', (start, end, allDay, expectedText) => {
  expect(british.formatEventTime({ start, end, allDay })).toBe(expectedText)
})

test('a date without a time is local midnight', () => {
  expect(parseApiDate('2027-07-03')).toEqual(new Date(2027, 6, 3))
})

test('a day in another year shows its year', () => {
  expect(british.formatShortDate(new Date(2028, 0, 5))).toBe('5 Jan 2028')
})

test("the order and clock follow the device's settings", () => {
  const american = createDateFormat({ locale: 'en-US', uses24HourClock: false })

  expect(american.formatDayAndTime(new Date(2027, 0, 23, 15))).toMatch(/^Sat, Jan 23, 3:00\sPM$/)
})

test('a relative day name follows calendar days, not elapsed hours', () => {
  expect(getRelativeDayName(new Date('2027-01-12T00:05:00Z'))).toBe('Tomorrow')
})

test.each([
  [-2, 'now'],
  [0, 'now'],
  [59, '59m'],
  [60, '1h'],
  [3000, '2d'],
])('an age of %i minutes reads "%s"', (minuteCount, expectedText) => {
  expect(formatAge(subMinutes(NOW, minuteCount))).toBe(expectedText)
})
