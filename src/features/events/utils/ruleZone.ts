// The server expands a repeat rule in the event's zone, where the start can be on another day.
import { isSameDay, parse } from 'date-fns'
import { getZoneCity } from '@/features/account/utils/timeZones'

interface ZonedStart {
  start: Date
  allDay: boolean
  timezone: string
}

// Intl formatters are slow to construct on Hermes, and the form calls this on each keystroke.
const formattersByZone = new Map<string, Intl.DateTimeFormat>()

/** Formats a date as "1/23/2027". Throws a RangeError if the phone does not know `timeZone`. */
const getDayFormatter = (timeZone: string) => {
  const formatter =
    formattersByZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
    })
  formattersByZone.set(timeZone, formatter)
  return formatter
}

/** A local date on the day that `start` has in the event's zone. */
export const getRuleDay = ({ start, allDay, timezone }: ZonedStart): Date => {
  try {
    return allDay ? start : parse(getDayFormatter(timezone).format(start), 'M/d/yyyy', start)
  } catch {
    // An old phone lacks recent zone names, such as Europe/Kyiv.
    return start
  }
}

/** "New York time", or undefined if the start is on the same day in the device's zone. */
export const describeRuleZone = (event: ZonedStart): string | undefined =>
  isSameDay(getRuleDay(event), event.start) ? undefined : `${getZoneCity(event.timezone)} time`
