import { set } from 'date-fns'

import type { DateTimePickerProps } from './types'

/** Takes the date or the time of day from `picked`, as `mode` says, and the rest from `value`. */
export const mergePickedValue = (value: Date, picked: Date, mode: DateTimePickerProps['mode']) => {
  const [day, time] = mode === 'date' ? [picked, value] : [value, picked]
  return set(day, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  })
}
