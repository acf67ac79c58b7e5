import { AppState } from 'react-native'
import { getCountry, getLocales, getTimeZone, uses24HourClock } from 'react-native-localize'

import { getFirstWeekday } from '../firstWeekday'
import type { DeviceSettings } from '../types'

const readSettings = () => ({
  timeZone: getTimeZone(),
  // The region setting decides the date order, and can differ from the language's own region.
  locale: `${getLocales()[0]?.languageCode ?? 'en'}-${getCountry()}`,
  uses24HourClock: uses24HourClock(),
  firstWeekday: getFirstWeekday(getCountry()),
})

// Each read is a blocking native call, and every day cell and event row asks when it renders.
let cachedSettings: ReturnType<typeof readSettings> | undefined
const getSettings = () => (cachedSettings ??= readSettings())

// The user changes these in another app.
AppState.addEventListener('change', () => {
  cachedSettings = undefined
})

export const device: DeviceSettings = {
  getTimeZone: () => getSettings().timeZone,
  getLocale: () => getSettings().locale,
  uses24HourClock: () => getSettings().uses24HourClock,
  getFirstWeekday: () => getSettings().firstWeekday,
}
