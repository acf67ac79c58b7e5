import { createEvent } from '@/testing/factories'
import type { CalendarEvent } from '@/types/api'
import { createAgendaRows, listDaysBefore, listDaysFrom } from './agendaRows'

const createAllDayEvent = (start: string, end: string) =>
  createEvent({ id: start, title: 'All day', start, end, allDay: true })

const listDates = (events: CalendarEvent[], firstDate: string, hasMore = false) =>
  listDaysFrom(events, firstDate, hasMore).map(({ date }) => date)

const listTitles = (events: CalendarEvent[]) =>
  createAgendaRows(listDaysFrom(events, '2027-01-01', false)).flatMap(row =>
    row.kind === 'event' ? row.eventDay.event.title : [],
  )

test('an event in progress is listed on each day that is left', () => {
  const event = createAllDayEvent('2027-02-15', '2027-02-20')

  expect(listDates([event], '2027-02-18')).toEqual(['2027-02-18', '2027-02-19'])
})

test('a long event is listed on the first day shown and on its last day', () => {
  const event = createAllDayEvent('2027-01-04', '2027-03-27')

  expect(listDates([event], '2027-02-01')).toEqual(['2027-02-01', '2027-03-26'])
})

test('an event that ends at midnight is not listed on the next day', () => {
  const event = createEvent({ start: '2027-01-16T20:00:00Z', end: '2027-01-17T00:00:00Z' })

  expect(listDates([event], '2027-01-01')).toEqual(['2027-01-16'])
})

test('a timed event is listed on its day in the device zone', () => {
  const event = createEvent({
    start: '2027-01-16T21:00:00-05:00',
    end: '2027-01-16T22:00:00-05:00',
  })

  expect(listDates([event], '2027-01-01')).toEqual(['2027-01-17'])
})

test('days after the last loaded start wait for the next page', () => {
  const event = createAllDayEvent('2027-02-15', '2027-02-20')

  expect(listDates([event], '2027-02-01', true)).toEqual(['2027-02-15'])
})

test('the past has only the days of an event that are over', () => {
  const days = listDaysBefore([createAllDayEvent('2027-02-15', '2027-02-20')], '2027-02-17')

  expect(days.map(({ date }) => date)).toEqual(['2027-02-15', '2027-02-16'])
})

test('all-day events come first in their day', () => {
  const timed = createEvent({
    title: 'Timed',
    start: '2027-01-16T00:00:00Z',
    end: '2027-01-16T01:00:00Z',
  })

  expect(listTitles([timed, createAllDayEvent('2027-01-16', '2027-01-17')])).toEqual([
    'All day',
    'Timed',
  ])
})

test('an event that two pages contain is listed once', () => {
  const event = createAllDayEvent('2027-01-16', '2027-01-17')

  expect(listTitles([event, event])).toEqual(['All day'])
})
