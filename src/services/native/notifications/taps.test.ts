import { waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'
import notifee, { EventType, type Notification } from 'react-native-notify-kit'

import { listenForTaps } from './taps'

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'))

const reviewNotification = { id: 'review:r1', data: { reviewId: 'r1' } }

const emitEvent = (
  state: 'onForegroundEvent' | 'onBackgroundEvent',
  notification: Notification,
  type = EventType.PRESS,
) => jest.mocked(notifee[state]).mock.lastCall?.[0]({ type, detail: { notification } })

const setInitialNotification = (notification: Notification | null) =>
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValue(notification && { notification, pressAction: { id: 'default' } })

beforeEach(() => setInitialNotification(null))

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'a tap reported by %s opens its review item',
  state => {
    const listener = jest.fn()
    listenForTaps().onReviewOpen(listener)

    emitEvent(state, reviewNotification)

    expect(listener.mock.calls).toEqual([['r1']])
  },
)

test('a tap on an alert opens its occurrence', () => {
  const listener = jest.fn()
  const data = { eventId: 'e1', occurrenceStart: '2027-01-23' }
  listenForTaps().onAlertOpen(listener)

  emitEvent('onForegroundEvent', { id: 'alert:e1', data })

  expect(listener.mock.calls).toEqual([[data]])
})

test('dismissing a notification opens nothing', () => {
  const listener = jest.fn()
  listenForTaps().onReviewOpen(listener)

  emitEvent('onBackgroundEvent', reviewNotification, EventType.DISMISSED)

  expect(listener).not.toHaveBeenCalled()
})

test('the tap that launched the app reaches a listener that subscribes later', async () => {
  const listener = jest.fn()
  const { onReviewOpen } = listenForTaps()
  if (Platform.OS === 'ios') {
    emitEvent('onBackgroundEvent', reviewNotification)
  } else {
    setInitialNotification(reviewNotification)
  }

  onReviewOpen(listener)

  await waitFor(() => expect(listener).toHaveBeenCalledWith('r1'))
})

test('a tap that is reported twice opens once', () => {
  const listener = jest.fn()
  listenForTaps().onReviewOpen(listener)

  emitEvent('onBackgroundEvent', reviewNotification)
  emitEvent('onForegroundEvent', reviewNotification)

  expect(listener).toHaveBeenCalledTimes(1)
})
