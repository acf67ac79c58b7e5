import { fireEvent, screen } from '@testing-library/react-native'
import {
  createCalendar,
  createDentistEvent,
  createTestApp,
  fixClockInEachTest,
  pressButton,
  selectEventPage,
} from '@/testing'

fixClockInEachTest()

const EVENTS = [
  createDentistEvent({
    title: 'Pantomime',
    start: '2027-01-05T14:00:00Z',
    end: '2027-01-05T16:00:00Z',
  }),
  createDentistEvent({ id: 'trip', title: 'Museum trip', calendarId: 'calendar-2' }),
]

const openSearch = async () => {
  const app = createTestApp({
    calendars: [createCalendar(), createCalendar({ id: 'calendar-2', name: 'School' })],
  })
  app.server.on('GET /events', ({ query }) => selectEventPage(EVENTS, query))
  await app.launch()
  await pressButton('Search')
  return app
}

const typeText = (text: string) =>
  fireEvent.changeText(screen.getByLabelText('Search events'), text)

test('a result names its calendar', async () => {
  await openSearch()

  typeText('museum')

  expect(await screen.findByRole('button', { name: /^Museum trip, .*School/ })).toBeOnTheScreen()
})

test('past matches are shown when there is no upcoming one', async () => {
  await openSearch()

  typeText('panto')

  expect(await screen.findByText('Pantomime')).toBeOnTheScreen()
})

test('a search without matches says so', async () => {
  await openSearch()

  typeText('zebra')

  expect(await screen.findByText('No results for “zebra”')).toBeOnTheScreen()
})

test('quick typing sends one search', async () => {
  const app = await openSearch()

  typeText('mu')
  typeText('museum')

  await screen.findByText('Museum trip')
  expect(app.server.getRequests('GET /events').flatMap(({ query }) => query.q ?? [])).toEqual([
    'museum',
  ])
})

test('offline, a search says so', async () => {
  const app = await openSearch()
  app.server.isReachable = false

  typeText('museum')

  expect(await screen.findByText("You're offline")).toBeOnTheScreen()
})
