import PushNotificationIOS from '@react-native-community/push-notification-ios'
import BackgroundFetch from 'react-native-background-fetch'

import { createFakeServices } from '../../../../dev/fakes'
import * as android from './delivery.android'
import * as ios from './delivery.ios'
import { notifyOfNewReviews } from './pollReviews'

jest.mock('@react-native-community/push-notification-ios', () => ({
  abandonPermissions: jest.fn(),
  addEventListener: jest.fn(),
  removeEventListener: jest.fn(),
  requestPermissions: jest.fn(async () => ({})),
}))
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}))
jest.mock('./pollReviews', () => ({ markReviewsSeen: jest.fn(), notifyOfNewReviews: jest.fn() }))

beforeEach(() => jest.clearAllMocks())

describe('on iOS', () => {
  const emitEvent = (name: string, payload: unknown) => {
    const { calls } = jest.mocked(PushNotificationIOS.addEventListener as jest.Mock).mock
    calls.find(([eventName]) => eventName === name)?.[1](payload)
  }

  beforeEach(() => jest.useFakeTimers())
  afterEach(() => jest.useRealTimers())

  test('overlapping registrations all get the device token', async () => {
    const register = ios.createPushDelivery()
    const tokens = Promise.all([register(), register()])

    emitEvent('register', 'a1b2')

    expect(await tokens).toEqual(['a1b2', 'a1b2'])
  })

  test('a registration error rejects with its cause', async () => {
    const token = ios.createPushDelivery()()

    emitEvent('registrationError', { message: 'no aps-environment entitlement' })

    await expect(token).rejects.toThrow('no aps-environment entitlement')
  })

  test('stopping delivery unregisters from APNs', async () => {
    await ios.stopPushDelivery()

    expect(PushNotificationIOS.abandonPermissions).toHaveBeenCalledTimes(1)
  })

  test('registration times out when APNs does not answer', async () => {
    const token = ios.createPushDelivery()()

    jest.advanceTimersByTime(ios.REGISTRATION_TIMEOUT_MS)

    await expect(token).rejects.toThrow('no token')
  })
})

describe('on Android', () => {
  const runHeadlessTask = (timeout: boolean) => {
    android.createPushDelivery(createFakeServices())
    const [task] = jest.mocked(BackgroundFetch.registerHeadlessTask).mock.lastCall!
    return task({ taskId: 'fetch', timeout })
  }

  test('registering starts a fetch that outlives the app, and gives no token', async () => {
    const token = await android.createPushDelivery(createFakeServices())()

    expect(token).toBeNull()
    expect(jest.mocked(BackgroundFetch.configure).mock.lastCall?.[0]).toMatchObject({
      stopOnTerminate: false,
      enableHeadless: true,
    })
  })

  test('the task finishes even when the check fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
    jest.mocked(notifyOfNewReviews).mockRejectedValue(new TypeError('Network request failed'))

    await runHeadlessTask(false)

    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch')
  })

  test('a task that has timed out finishes without checking', async () => {
    await runHeadlessTask(true)

    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch')
    expect(notifyOfNewReviews).not.toHaveBeenCalled()
  })
})
