import ICAL from 'ical.js'

import type { Calendar } from '@/types/api'

const listOccurrences = (event: ICAL.Event) => {
  const occurrences = []
  const iterator = event.iterator()
  for (let time = iterator.next(); time; time = iterator.next()) {
    const { item, startDate, endDate } = event.getOccurrenceDetails(time)
    occurrences.push({
      title: item.summary,
      start: startDate.toJSDate(),
      end: endDate.toJSDate(),
      allDay: startDate.isDate,
      location: item.location,
      sequence: item.sequence,
    })
  }
  return occurrences
}

/** Reads the feed as a subscriber does, with ical.js. Each series in it must have an end. */
export const readFeed = async ({ feedUrl }: Pick<Calendar, 'feedUrl'>) => {
  const response = await fetch(feedUrl!)
  if (!response.ok) {
    throw new Error(`feedUrl=${feedUrl} returned status=${response.status}`)
  }
  return ICAL.Component.fromString(await response.text())
    .getAllSubcomponents('vevent')
    .filter(component => !component.hasProperty('recurrence-id'))
    .flatMap(component => listOccurrences(new ICAL.Event(component, { strictExceptions: true })))
    .sort((first, second) => first.start.getTime() - second.start.getTime())
}
