import { AppState } from 'react-native'
import { getTimeZone } from 'react-native-localize'

import { device } from './device'

jest.mock('react-native-localize', () => ({
  getCountry: () => 'GB',
  getLocales: () => [{ languageCode: 'en', countryCode: 'US' }],
  getTimeZone: jest.fn(() => 'Europe/London'),
  uses24HourClock: () => true,
}))

const changeAppState = () =>
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'))

test("the locale has the phone's region, not the language's", () => {
  expect(device.getLocale()).toBe('en-GB')
})

test("the first weekday follows the phone's region", () => {
  expect(device.getFirstWeekday()).toBe(1)
})

test('the settings are read once while the app stays in the foreground', () => {
  changeAppState()
  jest.mocked(getTimeZone).mockClear()

  device.getTimeZone()
  device.getTimeZone()

  expect(getTimeZone).toHaveBeenCalledTimes(1)
})

test('a changed setting applies when the app returns to the foreground', () => {
  device.getTimeZone()
  jest.mocked(getTimeZone).mockReturnValueOnce('Europe/Paris')

  changeAppState()

  expect(device.getTimeZone()).toBe('Europe/Paris')
})
