import { getCountry, getLocales, getTimeZone, uses24HourClock } from 'react-native-localize'

import { getFirstWeekday } from '../firstWeekday'
import type { DeviceSettings } from '../types'

export const device: DeviceSettings = {
  getTimeZone,
  // The region setting decides the date order, and can differ from the language's own region.
  getLocale: () => `${getLocales()[0]?.languageCode ?? 'en'}-${getCountry()}`,
  uses24HourClock,
  getFirstWeekday: () => getFirstWeekday(getCountry()),
}
