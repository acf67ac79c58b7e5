import { addDays, format, formatISO, parse, startOfToday } from 'date-fns'

export const getFutureDay = (dayCount: number) => addDays(startOfToday(), dayCount)

/** As a letter writes it: "Friday 5 March". */
export const formatDay = (day: Date) => format(day, 'EEEE d MMMM')

export const toApiDate = (day: Date) => formatISO(day, { representation: 'date' })

/** `time` is a local time such as "15:40". */
export const toApiTime = (day: Date, time: string) => formatISO(parse(time, 'HH:mm', day))

/** Returns the first day from `firstDay` on whose UTC offset differs from the previous day's. */
export const findClockChange = (firstDay: Date) => {
  let day = firstDay
  while (day.getTimezoneOffset() === addDays(day, -1).getTimezoneOffset()) {
    day = addDays(day, 1)
  }
  return day
}
