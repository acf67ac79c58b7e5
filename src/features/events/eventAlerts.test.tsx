import { act, waitFor } from '@testing-library/react-native'
import {
  createDentistEvent,
  createPage,
  createSwimmingOccurrence,
  createTestApp,
  fixClockInEachTest,
  pressButton,
  returnToForeground,
} from '@/testing'
import type { CalendarEvent } from '@/types/api'

fixClockInEachTest()

const createAppWithAlert = (event: CalendarEvent = createDentistEvent({ alertMinutes: 60 })) => {
  const app = createTestApp()
  app.services.push.permission = 'granted'
  app.server.on('GET /events', ({ query }) => createPage(query.hasAlert ? [event] : []))
  return app
}

const launchWithAlert = async (event?: CalendarEvent) => {
  const app = createAppWithAlert(event)
  await app.launch()
  await waitFor(() => expect(app.services.eventAlerts.scheduled).toHaveLength(1))
  return app
}

test('an alert is scheduled before its event, with the time and the place', async () => {
  const app = await launchWithAlert()

  expect(app.services.eventAlerts.scheduled[0]).toMatchObject({
    title: 'Dentist',
    body: expect.stringMatching(/12 Jan, 3:40.* · 14 Bridge Street/),
    firesAt: new Date('2027-01-12T14:40:00Z'),
  })
})

test('the alert of an event that someone deleted is cancelled in the foreground', async () => {
  const app = await launchWithAlert()
  app.server.on('GET /events', createPage())

  await returnToForeground()

  await waitFor(() => expect(app.services.eventAlerts.scheduled).toEqual([]))
})

test('alerts stay scheduled while the server is unreachable', async () => {
  const app = await launchWithAlert()
  app.server.isReachable = false

  await returnToForeground()

  expect(app.services.eventAlerts.scheduled).toHaveLength(1)
})

test('signing out cancels the alerts', async () => {
  const app = await launchWithAlert()
  await app.navigate('Tabs', { screen: 'SettingsTab' })
  await pressButton('Sign out')

  await app.chooseDialogButton('Sign out')

  await waitFor(() => expect(app.services.eventAlerts.scheduled).toEqual([]))
})

test('a tap that launches the app opens the occurrence', async () => {
  const occurrence = createSwimmingOccurrence({ alertMinutes: 60 })
  const app = createAppWithAlert(occurrence)
  app.services.eventAlerts.simulateTap({ eventId: 'swimming', occurrenceStart: occurrence.start })

  await app.launch()

  await waitFor(() =>
    expect(app.getCurrentRoute()?.params).toMatchObject({
      eventId: 'swimming',
      occurrenceDate: '2027-01-16',
    }),
  )
})

test('a tap opens an event that has moved since', async () => {
  const app = await launchWithAlert()

  await act(async () =>
    app.services.eventAlerts.simulateTap({
      eventId: 'dentist',
      occurrenceStart: '2027-01-11T10:00:00Z',
    }),
  )

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'EventDetail',
    params: { eventId: 'dentist' },
  })
})
