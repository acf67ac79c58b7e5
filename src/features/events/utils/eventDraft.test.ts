import { createEventFields } from '@/testing/factories'
import type { EventFields } from '@/types/api'
import { createDraft, findTimeErrors, getChanges, moveStart, switchAllDay } from './eventDraft'

const HALF_TERM = { start: '2027-02-15', end: '2027-02-20', allDay: true }
const LESSON = { start: '2027-01-16T09:00:00Z', end: '2027-01-16T09:30:00Z' }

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
