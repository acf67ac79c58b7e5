import { addHours } from 'date-fns'
import { Platform } from 'react-native'
import notifee, { type Notification } from 'react-native-notify-kit'

import type { EventAlert } from '../../types'
import { MAX_SCHEDULED_ALERTS, replaceAlerts } from './scheduleAlerts'

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'))

let scheduled: Notification[] = []

const createAlert = (hoursFromNow: number, title = `In ${hoursFromNow} h`): EventAlert => ({
  eventId: `event-${hoursFromNow}`,
  occurrenceStart: '2027-01-23',
  title,
  body: 'Main Hall',
  firesAt: addHours(new Date(), hoursFromNow),
})

const getScheduledTitles = () => scheduled.map(notification => notification.title)

beforeEach(() => {
  jest.mocked(notifee.createTriggerNotification).mockImplementation(async notification => {
    scheduled.push(notification)
    return notification.id ?? ''
  })
  jest.mocked(notifee.cancelTriggerNotifications).mockImplementation(async () => {
    scheduled = []
  })
})

test('an alert whose time has passed is not scheduled', async () => {
  await replaceAlerts([createAlert(-1), createAlert(1)])

  expect(getScheduledTitles()).toEqual(['In 1 h'])
})

test("only the earliest alerts that fit the platform's limit are scheduled", async () => {
  const latestFirst = Array.from({ length: 100 }, (_, index) => createAlert(100 - index))

  await replaceAlerts(latestFirst)

  expect(scheduled).toHaveLength(MAX_SCHEDULED_ALERTS)
  expect(getScheduledTitles()[0]).toBe('In 1 h')
})

test('the later of two overlapping calls decides what is scheduled', async () => {
  await Promise.all([replaceAlerts([createAlert(1)]), replaceAlerts([createAlert(2)])])

  expect(getScheduledTitles()).toEqual(['In 2 h'])
})

test('a failed call does not block the next one', async () => {
  jest.mocked(notifee.cancelTriggerNotifications).mockRejectedValueOnce(new Error('Busy'))
  await expect(replaceAlerts([])).rejects.toThrow('Busy')

  await replaceAlerts([createAlert(3)])

  expect(getScheduledTitles()).toEqual(['In 3 h'])
})

test('a title is escaped where the library reads it as HTML', async () => {
  await replaceAlerts([createAlert(1, 'Q&A <b>')])

  expect(getScheduledTitles()).toEqual([
    Platform.select({ ios: 'Q&A <b>', android: 'Q&amp;A &lt;b>' }),
  ])
})
