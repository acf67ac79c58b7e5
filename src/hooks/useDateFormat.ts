import { useServices } from '@/services'
import { createDateFormat, type DateFormat } from '@/utils/dateFormat'

// Intl formatters are slow to construct on Hermes, and every row of a list calls this hook.
const dateFormatsBySettings = new Map<string, DateFormat>()

/** Formats dates in the device's zone, locale and clock style. */
export const useDateFormat = (): DateFormat => {
  const { device } = useServices()
  const settings = { locale: device.getLocale(), uses24HourClock: device.uses24HourClock() }
  const cacheKey = JSON.stringify([settings, device.getTimeZone()])
  const dateFormat = dateFormatsBySettings.get(cacheKey) ?? createDateFormat(settings)
  dateFormatsBySettings.set(cacheKey, dateFormat)
  return dateFormat
}
