import type { DeviceSettings } from '@/services'
import { getFirstWeekday } from '@/services/firstWeekday'

const getLocale = () => new Intl.Locale(navigator.language).maximize()

export const device: DeviceSettings = {
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  getLocale: () => `${getLocale().language}-${getLocale().region}`,
  uses24HourClock: () =>
    !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12,
  getFirstWeekday: () => getFirstWeekday(getLocale().region ?? ''),
}
