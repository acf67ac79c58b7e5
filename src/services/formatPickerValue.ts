import type { DateTimePickerProps, DeviceSettings } from './types'

/** The text of a picker's pill, such as "23 Jan 2027" or "4:20 pm". */
export const formatPickerValue = (
  value: Date,
  mode: DateTimePickerProps['mode'],
  device: DeviceSettings,
): string => {
  const timeOptions: Intl.DateTimeFormatOptions = device.uses24HourClock()
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' }
  const dateOptions: Intl.DateTimeFormatOptions = {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  }
  const options = mode === 'date' ? dateOptions : timeOptions
  return new Intl.DateTimeFormat(device.getLocale(), options).format(value)
}
