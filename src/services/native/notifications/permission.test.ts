import { Platform } from 'react-native'
import notifee, { AuthorizationStatus } from 'react-native-notify-kit'

import { notificationPermission } from './permission'

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'))

const setSystemStatus = (authorizationStatus: AuthorizationStatus) =>
  jest
    .mocked(notifee.getNotificationSettings as jest.Mock)
    .mockResolvedValue({ authorizationStatus })

const setSystemVersion = (version: number) =>
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('authorizationStatus=%i reads as "%s"', async (status, expected) => {
  setSystemStatus(status)

  expect(await notificationPermission.getPermission()).toBe(expected)
})

test('a denial before any prompt is undetermined on Android 13 only', async () => {
  setSystemVersion(33)
  setSystemStatus(AuthorizationStatus.DENIED)

  expect(await notificationPermission.getPermission()).toBe(
    Platform.select({ android: 'undetermined', ios: 'denied' }),
  )
})

test('a denial is final on a version that has no prompt', async () => {
  setSystemVersion(32)
  setSystemStatus(AuthorizationStatus.DENIED)

  expect(await notificationPermission.getPermission()).toBe('denied')
})

test('a refused prompt is a denial', async () => {
  setSystemVersion(33)
  setSystemStatus(AuthorizationStatus.DENIED)

  expect(await notificationPermission.requestPermission()).toBe('denied')
})
