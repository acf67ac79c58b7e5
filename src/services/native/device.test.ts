import { device } from './device'

jest.mock('react-native-localize', () => ({
  getCountry: () => 'GB',
  getLocales: () => [{ languageCode: 'en', countryCode: 'US' }],
}))

test("the locale has the phone's region, not the language's", () => {
  expect(device.getLocale()).toBe('en-GB')
})

test("the first weekday follows the phone's region", () => {
  expect(device.getFirstWeekday()).toBe(1)
})
