import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import type { NewEventParams } from '@/navigation/types'
import {
  createCalendar,
  createDentistEvent,
  createErrorResponse,
  createPage,
  createTestApp,
  fixClockInEachTest,
  pressButton,
  type TestApp,
} from '@/testing'

fixClockInEachTest()

const CREATE_ROUTE = 'POST /calendars/{calendar_id}/events'
const DISMISS_ROUTE = 'POST /source-items/{source_item_id}/dismiss'
const WITH_TITLE = { initialFields: { title: 'Football' } }

const openEditor = async (params: NewEventParams = WITH_TITLE, app = createTestApp()) => {
  app.server.on(CREATE_ROUTE, createDentistEvent())
  await app.launch()
  await app.navigate('EventEditor', params)
  await screen.findByLabelText('Title')
  return app
}

const enterValue = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text)

const chooseValue = async (row: string, choice: string | RegExp) => {
  await pressButton(new RegExp(`^${row}, `))
  fireEvent.press(screen.getByRole('radio', { name: choice }))
  await waitFor(() => expect(screen.queryAllByRole('radio').length).toBe(0))
}

const saveEvent = async (app: TestApp) => {
  await pressButton('Save')
  return app.server.getRequests(CREATE_ROUTE)[0]
}

test('an event lasts an hour from the next full hour, in the zone of the device', async () => {
  const request = await saveEvent(await openEditor())

  expect(request?.body).toMatchObject({
    title: 'Football',
    start: '2027-01-11T10:00:00Z',
    end: '2027-01-11T11:00:00Z',
    timezone: 'Europe/London',
  })
})

test('saving closes the editor and names the calendar', async () => {
  const app = await openEditor({})
  enterValue('Title', 'Football')

  await saveEvent(app)

  expect(await screen.findByText('Added to Family')).toBeOnTheScreen()
  expect(app.getCurrentRoute()?.name).toBe('Calendars')
})

test('an all-day event is sent as dates with an exclusive end', async () => {
  const app = await openEditor()
  fireEvent(screen.getByLabelText('All-day'), 'valueChange', true)
  enterValue('End date', '2027-01-13')

  const request = await saveEvent(app)

  expect(request?.body).toMatchObject({ start: '2027-01-11', end: '2027-01-14', allDay: true })
})

describe('errors', () => {
  test('a missing title stops the save', async () => {
    const request = await saveEvent(await openEditor({}))

    expect(screen.getByText('Enter a title')).toBeOnTheScreen()
    expect(request).toBeUndefined()
  })

  test('an end before the start shows at once', async () => {
    await openEditor()

    enterValue('End time', '08:00')

    expect(screen.getByText('The end can’t be before the start')).toBeOnTheScreen()
  })

  test('the server’s field error shows, and the draft stays', async () => {
    const app = await openEditor()
    app.server.on(CREATE_ROUTE, createErrorResponse(422, { fields: { title: 'Too long' } }))

    await saveEvent(app)

    expect(await screen.findByText('Too long')).toBeOnTheScreen()
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Football')
  })

  test('offline, Save is blocked', async () => {
    const app = await openEditor()
    await app.setConnected(false)

    const request = await saveEvent(app)

    expect(screen.getByText("You're offline")).toBeOnTheScreen()
    expect(request).toBeUndefined()
  })
})

describe('repeat', () => {
  test.each([
    ['Every day', 'FREQ=DAILY'],
    ['Every month', 'FREQ=MONTHLY'],
    ['Every year', 'FREQ=YEARLY'],
  ])('"%s" is sent as %s', async (choice, expected) => {
    const app = await openEditor()
    await chooseValue('Repeat', choice)

    expect((await saveEvent(app))?.body?.rrule).toBe(expected)
  })

  test('a weekly event has chosen days and an end', async () => {
    const app = await openEditor()
    await chooseValue('Repeat', 'Every week')
    fireEvent.press(screen.getByRole('checkbox', { name: 'Thursday' }))
    await chooseValue('End repeat', 'On a date')
    enterValue('Repeat until', '2027-03-25')

    expect((await saveEvent(app))?.body?.rrule).toBe('FREQ=WEEKLY;BYDAY=MO,TH;UNTIL=20270325')
  })

  test('a start that is not one of the days names the first day', async () => {
    await openEditor({ initialFields: { rrule: 'FREQ=WEEKLY;BYDAY=TH' } })

    expect(screen.getByText('The first one is on Thursday 14 January.')).toBeOnTheScreen()
  })
})

describe('alert', () => {
  test('the chosen alert is sent', async () => {
    const app = await openEditor()
    await chooseValue('Alert', '1 hour before')

    expect((await saveEvent(app))?.body?.alertMinutes).toBe(60)
  })

  test('choosing one asks for permission', async () => {
    const app = createTestApp()
    app.services.push.permission = 'undetermined'
    await openEditor(WITH_TITLE, app)

    await chooseValue('Alert', '1 hour before')

    await waitFor(() => expect(app.services.push.permission).toBe('granted'))
  })

  test('with notifications denied, it leads to Settings', async () => {
    const app = createTestApp()
    app.services.push.permission = 'denied'
    await openEditor({ initialFields: { alertMinutes: 60 } }, app)

    await pressButton(/^Turn on notifications/)

    expect(app.services.links.hasOpenedSettings).toBe(true)
  })
})

describe('calendar', () => {
  const school = createCalendar({ id: 'calendar-2', name: 'School', isDefault: false })

  test('the event goes to the chosen calendar', async () => {
    const app = await openEditor(
      WITH_TITLE,
      createTestApp({ calendars: [createCalendar(), school] }),
    )
    await chooseValue('Calendar', 'School')

    expect((await saveEvent(app))?.params.calendar_id).toBe('calendar-2')
  })

  test('a calendar on hold is disabled, with its reason', async () => {
    const held = { ...school, canEdit: false, readOnlyReason: 'On hold' }
    await openEditor(WITH_TITLE, createTestApp({ calendars: [createCalendar(), held] }))

    await pressButton(/^Calendar, /)

    expect(screen.getByRole('radio', { name: 'School, On hold' })).toBeDisabled()
  })

  test('without a calendar, one can be created and is selected', async () => {
    const app = await openEditor(WITH_TITLE, createTestApp({ calendars: [] }))
    await pressButton(/^Create a calendar/)
    app.server.on('POST /calendars', school).on('GET /calendars', createPage([school]))
    enterValue('Name', 'School')

    await pressButton('Create calendar')

    expect(await screen.findByRole('button', { name: 'Calendar, School' })).toBeOnTheScreen()
  })
})

describe('in place of an unreadable item', () => {
  const params = { ...WITH_TITLE, sourceItemId: 'source-1' }

  test('saving dismisses its card', async () => {
    const app = await openEditor(params)
    app.server.on(DISMISS_ROUTE)

    await saveEvent(app)

    await waitFor(() => expect(app.server.getRequests(DISMISS_ROUTE)).toHaveLength(1))
  })

  test('a failed dismissal does not fail the save', async () => {
    const app = await openEditor(params)
    app.server.on(DISMISS_ROUTE, createErrorResponse(500))

    await saveEvent(app)

    expect(await screen.findByText('Added to Family')).toBeOnTheScreen()
  })
})

describe('the idempotency key', () => {
  const listKeys = (app: TestApp) =>
    app.server.getRequests(CREATE_ROUTE).map(({ headers }) => headers.get('Idempotency-Key'))

  test('is the same when an edited draft is saved again', async () => {
    const app = await openEditor()
    app.server.on(CREATE_ROUTE, createErrorResponse(500))
    await saveEvent(app)
    enterValue('Title', 'Football training')

    await saveEvent(app)

    const [firstKey] = listKeys(app)
    expect(listKeys(app)).toEqual([expect.any(String), firstKey])
  })

  test('differs for the next draft', async () => {
    const app = await openEditor()
    await saveEvent(app)
    await app.navigate('EventEditor', WITH_TITLE)

    await saveEvent(app)

    expect(new Set(listKeys(app)).size).toBe(2)
  })
})
