import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { addHours } from 'date-fns'
import { FlatList } from 'react-native'
import {
  createCalendar,
  createDentistEvent,
  createErrorResponse,
  createSwimmingOccurrence,
  createTestApp,
  fixClockInEachTest,
  openCalendar,
  pressButton,
} from '@/testing'

fixClockInEachTest()

const PANTOMIME = createDentistEvent({
  id: 'pantomime',
  title: 'Pantomime',
  start: '2027-01-05T14:00:00Z',
  end: '2027-01-05T16:00:00Z',
})
const EVENTS = [PANTOMIME, createDentistEvent(), createSwimmingOccurrence()]

/** Events at intervals of eight hours, from the morning of 12 January. */
const createManyEvents = (eventCount: number) =>
  Array.from({ length: eventCount }, (_, index) => {
    const start = addHours(new Date(2027, 0, 12, 6), index * 8).toISOString()
    return createDentistEvent({ id: `event-${index}`, title: `Event ${index}`, start, end: start })
  })

const openAgenda = async (events = EVENTS) => {
  const app = await openCalendar(createTestApp(), events)
  await waitFor(() => expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen())
  return app
}

describe('agenda', () => {
  test('events are grouped under their days', async () => {
    await openAgenda()

    const texts = screen
      .getAllByText(/ Jan$|^Dentist$|^Swimming$/)
      .map(({ props }) => props.children)
    expect(texts).toEqual(['Tomorrow · Tue 12 Jan', 'Dentist', 'Sat 16 Jan', 'Swimming'])
  })

  test('each day of a longer event is numbered', async () => {
    await openAgenda([createDentistEvent({ start: '2027-01-10', end: '2027-01-13', allDay: true })])

    expect(screen.getByRole('button', { name: /^Dentist, All day, Day 2 of 3/ })).toBeOnTheScreen()
  })

  test('Show past adds past events', async () => {
    await openAgenda()
    expect(screen.queryByText('Pantomime')).toBeNull()

    await pressButton('Show past')

    expect(await screen.findByText('Pantomime')).toBeOnTheScreen()
    expect(screen.getByText('Dentist')).toBeOnTheScreen()
  })

  test('Show earlier loads older events', async () => {
    const recentEvents = ['a', 'b', 'c', 'd', 'e'].map(id => ({ ...PANTOMIME, id, title: id }))
    await openAgenda([PANTOMIME, ...recentEvents])
    await pressButton('Show past')

    await pressButton('Show earlier')

    expect(await screen.findByText('Pantomime')).toBeOnTheScreen()
  })

  test('an empty calendar offers to add an event', async () => {
    const app = await openAgenda([])

    await pressButton('Add an event')

    expect(app.getCurrentRoute()?.name).toBe('EventEditor')
  })

  test('only the first rows of 2,000 events are rendered', async () => {
    await openCalendar(createTestApp(), createManyEvents(2_000))

    const rows = await screen.findAllByText(/^Event \d+$/)

    expect(rows.length).toBeLessThan(20)
  })

  test('reaching the end requests the next page', async () => {
    const app = await openCalendar(createTestApp(), createManyEvents(150))
    await screen.findByText('Event 0')

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached')

    await waitFor(() =>
      expect(
        app.server.getRequests('GET /calendars/{calendar_id}/events').at(-1)?.query.cursor,
      ).toBe('100'),
    )
  })

  test('a failed load offers Retry', async () => {
    const app = createTestApp()
    app.server.on('GET /calendars/{calendar_id}/events', createErrorResponse(500))
    await app.launch()

    await pressButton(/^Family, Owner/)

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen()
  })

  test('offline, a calendar that was never opened has the events of its card', async () => {
    const app = createTestApp({
      calendars: [createCalendar({ upcomingEvents: [createDentistEvent()] })],
    })
    await app.launch()
    await screen.findByText('Dentist')
    app.server.isReachable = false

    await pressButton(/^Family, Owner/)

    expect(await screen.findByText('Connect to see more events.')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: /^Dentist, 3:40/ })).toBeOnTheScreen()
  })
})

describe('month grid', () => {
  test('a day says how many events it has', async () => {
    await openAgenda()

    expect(
      await screen.findByRole('button', { name: 'Tuesday 5 January, 1 event' }),
    ).toBeOnTheScreen()
  })

  test('pressing a day starts the agenda there', async () => {
    await openAgenda()

    await pressButton(/^Saturday 16 January/)

    expect(screen.getByText('Swimming')).toBeOnTheScreen()
    expect(screen.queryByText('Dentist')).toBeNull()
  })

  test('pressing a past day loads its events', async () => {
    await openAgenda()

    await pressButton(/^Tuesday 5 January/)

    expect(await screen.findByText('Pantomime')).toBeOnTheScreen()
  })

  test('pressing a day beyond the loaded pages loads from that day', async () => {
    await openCalendar(createTestApp(), createManyEvents(150))
    await pressButton('Next month')

    await pressButton(/^Sunday 28 February/)

    expect(await screen.findByText('Event 141')).toBeOnTheScreen()
  })

  test('a day without events says so', async () => {
    await openAgenda()

    await pressButton('Thursday 14 January')

    expect(screen.getByText('No events on this day')).toBeOnTheScreen()
  })

  test('Back to today returns from another month', async () => {
    await openAgenda()
    await pressButton('Next month')
    await pressButton('Monday 1 February')

    await pressButton('Back to today')

    expect(screen.getByRole('button', { name: 'Today, Monday 11 January' })).toBeSelected()
  })

  test('collapsed, it has one week', async () => {
    await openAgenda()

    await pressButton(/show one week/)

    expect(screen.getAllByRole('button', { name: /day \d+ January/ })).toHaveLength(7)
  })

  test('a new event starts on the selected day', async () => {
    await openAgenda()
    await pressButton('Thursday 14 January')

    await pressButton('New event')

    expect(screen.getByLabelText('Start date')).toHaveDisplayValue('2027-01-14')
  })
})
