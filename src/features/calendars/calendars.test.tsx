import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import {
  createCalendar,
  createDentistEvent,
  createErrorResponse,
  createFreeMe,
  createInvite,
  createMe,
  createPage,
  createTestApp,
  fixClockInEachTest,
  pressButton,
  type TestApp,
} from '@/testing'
import type { Calendar } from '@/types/api'

fixClockInEachTest()

const launchWithCalendar = async (overrides: Partial<Calendar>) => {
  const app = createTestApp({ calendars: [createCalendar(overrides)] })
  await app.launch()
  await screen.findByText('Family')
  return app
}

describe('list', () => {
  test('a card has the role and the status', async () => {
    await launchWithCalendar({
      role: 'co_owner',
      isDefault: false,
      status: 'on_hold',
      canEdit: false,
    })

    expect(
      screen.getByRole('button', { name: 'Family, Co-owner · Read-only, On hold' }),
    ).toBeOnTheScreen()
  })

  test('an upcoming event opens from its card', async () => {
    const app = await launchWithCalendar({ upcomingEvents: [createDentistEvent()] })

    await pressButton(/^Dentist, Tue,? 12 Jan, 3:40/)

    expect(app.getCurrentRoute()).toMatchObject({
      name: 'EventDetail',
      params: { eventId: 'dentist' },
    })
  })

  test('an event in progress says when it ends', async () => {
    const halfTerm = createDentistEvent({ start: '2027-01-08', end: '2027-01-16', allDay: true })

    await launchWithCalendar({ upcomingEvents: [halfTerm] })

    expect(screen.getByText('Until 15 Jan')).toBeOnTheScreen()
  })

  test('an event that has ended since it was loaded is not upcoming', async () => {
    const event = createDentistEvent({ start: '2027-01-11T08:00:00Z', end: '2027-01-11T09:00:00Z' })

    await launchWithCalendar({ upcomingEvents: [event] })

    expect(screen.getByText('No upcoming events')).toBeOnTheScreen()
  })

  test('without calendars, it asks for one', async () => {
    await createTestApp({ calendars: [] }).launch()

    expect(await screen.findByText('No calendars yet — create one')).toBeOnTheScreen()
  })

  test('Retry loads the list after a failure', async () => {
    const app = createTestApp()
    app.server.on('GET /calendars', createErrorResponse(500))
    await app.launch()
    await screen.findByText('Couldn’t load this')
    app.server.on('GET /calendars', createPage([createCalendar()]))

    await pressButton('Retry')

    expect(await screen.findByText('Family')).toBeOnTheScreen()
  })
})

describe('first-use hint', () => {
  test('it offers the inbound address', async () => {
    const app = createTestApp({ me: createMe({ hasReceivedItem: false }) })
    await app.launch()

    await pressButton(/^Copy address/)

    expect(app.services.clipboard.text).toBe('k7m2xq9p4t@in.example.com')
  })

  test('it is gone once an item has arrived', async () => {
    await launchWithCalendar({})

    expect(screen.queryByText('Forward your first email')).toBeNull()
  })
})

describe('invitations', () => {
  const launchWithInvite = async () => {
    const app = createTestApp({ calendars: [] })
    app.server.on('GET /invites', createPage([createInvite()]))
    await app.launch()
    await screen.findByText('Invitation')
    app.server.on('GET /invites', createPage())
    return app
  }

  test('Accept adds the calendar', async () => {
    const app = await launchWithInvite()
    const calendar = createCalendar({
      name: 'Under-10s football',
      role: 'co_owner',
      isDefault: false,
    })
    app.server
      .on('POST /invites/{invite_id}/accept', calendar)
      .on('GET /calendars', createPage([calendar]))

    await pressButton(/^Accept/)

    expect(await screen.findByRole('button', { name: /football, Co-owner/ })).toBeOnTheScreen()
  })

  test('Decline removes the invitation', async () => {
    const app = await launchWithInvite()
    app.server.on('POST /invites/{invite_id}/decline')

    await pressButton(/^Decline/)

    await waitFor(() => expect(screen.queryByText('Invitation')).not.toBeOnTheScreen())
    expect(app.server.getRequests('POST /invites/{invite_id}/decline')).toHaveLength(1)
  })
})

describe('new calendar', () => {
  const startNewCalendar = async (app: TestApp) => {
    await app.launch()
    await screen.findByText('Family')
    await pressButton('New calendar')
    return app
  }

  const submitName = (name: string) => {
    fireEvent.changeText(screen.getByLabelText('Name'), name)
    return pressButton('Create calendar')
  }

  test('it takes a name and a colour', async () => {
    const app = await startNewCalendar(createTestApp())
    app.server.on('POST /calendars', createCalendar({ id: 'calendar-2' }))
    fireEvent.press(screen.getByRole('radio', { name: 'Purple' }))

    await submitName(' School ')

    expect(app.server.getRequests('POST /calendars')[0]?.body).toEqual({
      name: 'School',
      color: '#8E7CF0',
    })
  })

  test('a colour that no calendar has is preselected', async () => {
    await startNewCalendar(createTestApp())

    expect(screen.getByRole('radio', { name: 'Orange' })).toBeChecked()
  })

  test('a blank name is refused', async () => {
    await startNewCalendar(createTestApp())

    await submitName('  ')

    expect(screen.getByText('Enter a name')).toBeOnTheScreen()
  })

  test('a failure keeps the name', async () => {
    const app = await startNewCalendar(createTestApp())
    app.server.on('POST /calendars', createErrorResponse(500, { message: 'Try again later' }))

    await submitName('School')

    expect(await screen.findByText('Try again later')).toBeOnTheScreen()
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('School')
  })

  test('on Free, a second one opens Upgrade', async () => {
    const app = await startNewCalendar(createTestApp({ me: createFreeMe() }))

    expect(app.getCurrentRoute()).toMatchObject({
      name: 'Upgrade',
      params: { reason: 'calendars' },
    })
  })

  test('Upgrade opens when Plus has lapsed since the sheet opened', async () => {
    const app = await startNewCalendar(createTestApp())
    app.server.on('POST /calendars', createErrorResponse(402))

    await submitName('School')

    await waitFor(() => expect(app.getCurrentRoute()?.name).toBe('Upgrade'))
  })
})
