import { createEventFields } from '@/testing/factories'
import type { EventFields } from '@/types/api'
import { createDraft, findTimeErrors, getChanges, moveStart, switchAllDay } from './eventDraft'

const HALF_TERM = { start: '2027-02-15', end: '2027-02-20', allDay: true }
const LESSON = { start: '2027-01-16T09:00:00Z', end: '2027-01-16T09:30:00Z' }
/** Starts on Saturday in the device's zone. */
const NEW_YORK_FRIDAYS = {
  start: '2027-01-15T20:00:00-05:00',
  end: '2027-01-15T21:00:00-05:00',
  timezone: 'America/New_York',
  rrule: 'FREQ=WEEKLY;BYDAY=FR',
}

const createTestDraft = (fields: Partial<EventFields>) =>
  createDraft({ ...createEventFields(fields), calendarId: 'calendar-1' })

test('an all-day draft ends on its last day', () => {
  expect(createTestDraft(HALF_TERM).end.getDate()).toBe(19)
})

test('an all-day end is sent as the day after the last one', () => {
  const original = createTestDraft(HALF_TERM)

  const changes = getChanges(original, { ...original, end: new Date(2027, 1, 17) })

  expect(changes).toEqual({ start: '2027-02-15', end: '2027-02-18', allDay: true })
})

test('an event of another zone has no changes until it is edited', () => {
  const fields = { start: '2027-01-16T09:00:00-05:00', end: '2027-01-16T10:00:00-05:00' }

  expect(getChanges(createTestDraft(fields), createTestDraft(fields))).toEqual({})
})

test('moving the start keeps the duration', () => {
  const draft = moveStart(createTestDraft(LESSON), new Date(2027, 0, 16, 23, 45))

  expect(draft.end).toEqual(new Date(2027, 0, 17, 0, 15))
})

test('moving an all-day start across a clock change keeps the number of days', () => {
  const original = createTestDraft(HALF_TERM)

  const changes = getChanges(original, moveStart(original, new Date(2027, 2, 26, 9)))

  expect(changes).toMatchObject({ start: '2027-03-26', end: '2027-03-31' })
})

test('moving the start earlier repairs an end that was before it', () => {
  const draft = { ...createTestDraft(LESSON), end: new Date(2027, 0, 16, 8) }

  expect(findTimeErrors(moveStart(draft, new Date(2027, 0, 16, 7)))).toEqual({})
})

test('a changed start is sent with an unchanged end', () => {
  const original = createTestDraft(LESSON)

  const changes = getChanges(original, { ...original, start: new Date(2027, 0, 16, 8) })

  expect(changes).toMatchObject({ start: '2027-01-16T08:00:00Z', end: '2027-01-16T09:30:00Z' })
})

test('switching All-day on and off restores the times', () => {
  const original = createTestDraft(LESSON)

  expect(getChanges(original, switchAllDay(switchAllDay(original, true), false))).toEqual({})
})

test('a blank location is sent as null', () => {
  const original = createTestDraft({ location: 'Leisure centre' })

  expect(getChanges(original, { ...original, location: '  ' })).toEqual({ location: null })
})

test('a rule follows the start to its new day in the zone of the event', () => {
  const draft = moveStart(createTestDraft(NEW_YORK_FRIDAYS), new Date(2027, 0, 17, 1))

  expect(draft.rrule).toBe('FREQ=WEEKLY;BYDAY=SA')
})

test('a rule follows an event of another zone to the day shown when it becomes all-day', () => {
  expect(switchAllDay(createTestDraft(NEW_YORK_FRIDAYS), true).rrule).toBe('FREQ=WEEKLY;BYDAY=SA')
})

test('a rule can end on the day that the start has in the zone of the event', () => {
  const draft = createTestDraft({ ...NEW_YORK_FRIDAYS, rrule: 'FREQ=DAILY;UNTIL=20270115' })

  expect(findTimeErrors(draft)).toEqual({})
})

test("a zone that the phone does not know is read as the device's", () => {
  const draft = createTestDraft({ ...LESSON, timezone: 'Mars/Gale', rrule: 'FREQ=WEEKLY;BYDAY=SA' })

  expect(moveStart(draft, new Date(2027, 0, 17, 9)).rrule).toBe('FREQ=WEEKLY;BYDAY=SU')
})
