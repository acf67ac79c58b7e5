import { screen, waitFor } from '@testing-library/react-native'
import {
  createDentistEvent,
  createErrorResponse,
  createSourceSummary,
  createSwimmingOccurrence,
  createTestApp,
  fixClockInEachTest,
  openCalendar,
  pressButton,
} from '@/testing'
import type { EventDetail } from '@/types/api'

fixClockInEachTest()

const openDetail = async (event: EventDetail) => {
  const app = createTestApp()
  app.server.on('GET /events/{event_id}', event).on('DELETE /events/{event_id}')
  await app.launch()
  await app.navigate('EventDetail', { eventId: event.id, occurrenceDate: event.occurrenceDate })
  await screen.findByText('Alert')
  return app
}

const openCalendarWithDentist = async () => {
  const app = await openCalendar(createTestApp(), [createDentistEvent()])
  await screen.findByText('Dentist')
  return app
}

test.each([
  ['its day', {}, 'Tuesday 12 January'],
  ['its alert', { alertMinutes: 1440 }, '1 day before'],
  ['its notes', { notes: 'Bring the form' }, 'Bring the form'],
  ['its repeat', { rrule: 'FREQ=MONTHLY;BYDAY=2TU' }, 'Every month on the 2nd Tuesday'],
  [
    'its last day',
    { start: '2027-02-15', end: '2027-02-20', allDay: true },
    'Mon 15 Feb – Fri 19 Feb',
  ],
])('an event shows %s', async (_, overrides, expected) => {
  await openDetail(createDentistEvent(overrides))

  expect(screen.getByText(expected)).toBeOnTheScreen()
})

test('the location opens in the maps app', async () => {
  const app = await openDetail(createDentistEvent())

  await pressButton(/Open in Maps/)

  expect(app.services.links.openedLocations).toEqual(['14 Bridge Street'])
})

test('the original opens', async () => {
  const app = await openDetail(createDentistEvent({ source: createSourceSummary() }))

  await pressButton(/^Fwd: Winter Fair/)

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'Original',
    params: { sourceItemId: 'source-1' },
  })
})

test('a read-only event has neither Edit nor Delete', async () => {
  await openDetail(createDentistEvent({ canEdit: false }))

  expect(screen.queryByRole('button', { name: /^(Edit|Delete event)$/ })).toBeNull()
})

test('a listed event that was deleted says so', async () => {
  const app = await openCalendarWithDentist()
  app.server.on(
    'GET /events/{event_id}',
    createErrorResponse(404, { message: 'This event is gone' }),
  )

  await pressButton(/^Dentist/)

  expect(await screen.findByText('This event is gone')).toBeOnTheScreen()
})

describe('offline', () => {
  const openOffline = async () => {
    const app = await openCalendarWithDentist()
    app.server.isReachable = false
    await app.setConnected(false)
    await pressButton(/^Dentist/)
    return app
  }

  test('an event of a cached list opens', async () => {
    await openOffline()

    expect(screen.getByText('Tuesday 12 January')).toBeOnTheScreen()
  })

  test.each(['Edit', 'Delete event'])('%s is blocked', async label => {
    const app = await openOffline()

    await pressButton(label)

    expect(screen.getByText("You're offline")).toBeOnTheScreen()
    expect(app.getCurrentRoute()?.name).toBe('EventDetail')
  })
})

describe('delete', () => {
  test('a confirmed deletion closes the event', async () => {
    const app = await openDetail(createDentistEvent())
    await pressButton('Delete event')

    await app.chooseDialogButton('Delete')

    await waitFor(() => expect(app.getCurrentRoute()?.name).toBe('Calendars'))
    expect(app.server.getRequests('DELETE /events/{event_id}')).toHaveLength(1)
  })

  test('a cancelled deletion sends nothing', async () => {
    const app = await openDetail(createDentistEvent())
    await pressButton('Delete event')

    await app.chooseDialogButton('Cancel')

    expect(app.server.getRequests('DELETE /events/{event_id}')).toEqual([])
  })

  test.each([
    ['Delete this event only', { occurrenceDate: '2027-01-16' }],
    ['Delete the whole series', {}],
  ])('"%s" sends the query %j', async (label, expected) => {
    const app = await openDetail(createSwimmingOccurrence())
    await pressButton('Delete event')

    await app.chooseDialogButton(label)

    expect(app.server.getRequests('DELETE /events/{event_id}')[0]?.query).toEqual(expected)
  })
})

test.each([
  ['Edit this event only', '2027-01-16'],
  ['Edit the whole series', null],
])('"%s" opens the editor with occurrenceDate=%s', async (label, occurrenceDate) => {
  const app = await openDetail(createSwimmingOccurrence())
  await pressButton('Edit')

  await app.chooseDialogButton(label)

  expect(app.getCurrentRoute()).toMatchObject({ name: 'EventEditor', params: { occurrenceDate } })
})
