import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { FlatList } from 'react-native'
import {
  createDentistEvent,
  createErrorResponse,
  createSwimmingOccurrence,
  createTestApp,
  fixClockInEachTest,
  openCalendar,
  pressButton,
  returnToForeground,
  type TestApp,
} from '@/testing'

fixClockInEachTest()

const LOAD_ROUTE = 'GET /events/{event_id}'
const SAVE_ROUTE = 'PATCH /events/{event_id}'

/** Opens the editor above Calendar Detail and Event Detail, as a user does. */
const openEditor = async (event = createDentistEvent({ sequence: 3 })) => {
  const app = createTestApp()
  const params = { eventId: event.id, occurrenceDate: event.occurrenceDate }
  app.server.on(LOAD_ROUTE, event).on(SAVE_ROUTE, event)
  await openCalendar(app, [event])
  await app.navigate('EventDetail', params)
  await app.navigate('EventEditor', params)
  await screen.findByLabelText('Title')
  return app
}

const enterValue = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text)

const saveEvent = async (app: TestApp) => {
  await pressButton('Save')
  return app.server.getRequests(SAVE_ROUTE).at(-1)
}

test('only the changed fields are sent, with the sequence', async () => {
  const app = await openEditor()
  enterValue('Title', 'Orthodontist')

  expect((await saveEvent(app))?.body).toEqual({ title: 'Orthodontist', sequence: 3 })
})

test('saving returns to Calendar Detail, which shows the change', async () => {
  const app = await openEditor()
  const items = [createDentistEvent({ title: 'Orthodontist' })]
  app.server.on('GET /calendars/{calendar_id}/events', { items, nextCursor: null })
  enterValue('Title', 'Orthodontist')

  await saveEvent(app)

  expect(await screen.findByRole('button', { name: /^Orthodontist/ })).toBeOnTheScreen()
  expect(app.getCurrentRoute()?.name).toBe('CalendarDetail')
})

test('saving without a change sends nothing', async () => {
  expect(await saveEvent(await openEditor())).toBeUndefined()
})

test('deleting returns to Calendar Detail without asking about the draft', async () => {
  const app = await openEditor()
  app.server.on('DELETE /events/{event_id}')
  enterValue('Title', 'Orthodontist')
  await pressButton('Delete event')

  await app.chooseDialogButton('Delete')

  await waitFor(() => expect(app.getCurrentRoute()?.name).toBe('CalendarDetail'))
})

test('typing does not render the agenda again', async () => {
  await openEditor()
  await waitFor(() =>
    expect(screen.queryByLabelText('Loading', { hidden: true })).not.toBeOnTheScreen(),
  )
  const listProps = screen.UNSAFE_getByType(FlatList).props

  enterValue('Title', 'Orthodontist')

  expect(screen.UNSAFE_getByType(FlatList).props).toBe(listProps)
})

test('the draft stays when a reload finds the event deleted', async () => {
  const app = await openEditor()
  enterValue('Title', 'Orthodontist')
  app.server.on(LOAD_ROUTE, createErrorResponse(404))

  await returnToForeground()

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Orthodontist')
})

describe('Cancel', () => {
  test('without changes it closes at once', async () => {
    const app = await openEditor()

    await pressButton('Cancel')

    expect(app.getCurrentRoute()?.name).toBe('EventDetail')
  })

  test.each([
    ['Keep editing', 'EventEditor'],
    ['Discard', 'EventDetail'],
  ])('with changes, "%s" leads to %s', async (label, expected) => {
    const app = await openEditor()
    enterValue('Notes', 'Bring the form')
    await pressButton('Cancel')

    await app.chooseDialogButton(label)

    expect(app.getCurrentRoute()?.name).toBe(expected)
  })
})

describe('changed by someone else', () => {
  const saveStaleDraft = async () => {
    const app = await openEditor()
    enterValue('Title', 'Orthodontist')
    app.server
      .on(SAVE_ROUTE, createErrorResponse(409, { code: 'stale_sequence' }))
      .on(LOAD_ROUTE, createDentistEvent({ location: '2 Mill Lane', sequence: 4 }))
    await saveEvent(app)
    await screen.findByText('Someone else changed this event.')
    return app
  }

  test('the form has the draft and the other change', async () => {
    await saveStaleDraft()

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Orthodontist')
    expect(screen.getByLabelText('Location')).toHaveDisplayValue('2 Mill Lane')
  })

  test('the value that the draft replaces is shown', async () => {
    await saveStaleDraft()

    expect(screen.getByText('was Dentist')).toBeOnTheScreen()
  })

  test('saving again sends the draft with the new sequence', async () => {
    const app = await saveStaleDraft()

    expect((await saveEvent(app))?.body).toEqual({ title: 'Orthodontist', sequence: 4 })
  })
})

describe('series', () => {
  test('one occurrence moves without a change to the rule', async () => {
    const app = await openEditor(createSwimmingOccurrence())
    enterValue('Start date', '2027-01-17')

    const request = await saveEvent(app)

    expect(request?.query).toEqual({ occurrenceDate: '2027-01-16' })
    expect(request?.body).toEqual({
      start: '2027-01-17T09:00:00Z',
      end: '2027-01-17T09:30:00Z',
      allDay: false,
      sequence: 0,
    })
  })

  test('one occurrence has no Repeat or Calendar row', async () => {
    await openEditor(createSwimmingOccurrence())

    expect(screen.queryByRole('button', { name: /^(Repeat|Calendar), / })).toBeNull()
  })

  test('a rule that is not a preset is shown in words and kept', async () => {
    const app = await openEditor(createDentistEvent({ rrule: 'FREQ=MONTHLY;BYDAY=2TU;COUNT=6' }))
    expect(
      screen.getByRole('button', { name: 'Repeat, Every month on the 2nd Tuesday' }),
    ).toBeOnTheScreen()
    enterValue('Title', 'Book club')

    expect((await saveEvent(app))?.body).not.toHaveProperty('rrule')
  })
})

describe('a series that is on Friday in its own zone and on Saturday on the device', () => {
  const series = createDentistEvent({
    start: '2027-01-15T20:00:00-05:00',
    end: '2027-01-15T21:00:00-05:00',
    timezone: 'America/New_York',
    rrule: 'FREQ=WEEKLY',
  })

  test('keeps Friday when a weekday is added', async () => {
    const app = await openEditor(series)
    fireEvent.press(screen.getByRole('checkbox', { name: 'Monday' }))

    expect((await saveEvent(app))?.body).toMatchObject({ rrule: 'FREQ=WEEKLY;BYDAY=MO,FR' })
  })

  test('names the zone of its weekdays', async () => {
    await openEditor(series)

    expect(
      screen.getByText('These days are in New York time, where it starts on Friday.'),
    ).toBeOnTheScreen()
  })
})
