// Reads {feed, localTimes} lines of JSON, and answers each with the feed as ical.js understands it.
import { createInterface } from 'node:readline'

import ICAL from 'ical.js'

const MAX_OCCURRENCES = 500

const formatTime = time => (time.isDate ? time.toString() : time.toUnixTime())

const describeOccurrence = ({ item, startDate, endDate }) => ({
  uid: item.uid,
  sequence: item.sequence,
  title: item.summary,
  location: item.location,
  notes: item.description,
  start: formatTime(startDate),
  end: formatTime(endDate),
  alertSeconds:
    item.component.getFirstSubcomponent('valarm')?.getFirstPropertyValue('trigger').toSeconds() ??
    null,
})

const listOccurrences = (event, allEvents) => {
  if (!event.isRecurring()) {
    return [describeOccurrence({ item: event, startDate: event.startDate, endDate: event.endDate })]
  }
  allEvents
    .filter(other => other.isRecurrenceException() && other.uid === event.uid)
    .forEach(exception => event.relateException(exception))
  const iterator = event.iterator()
  const occurrences = []
  for (let time = iterator.next(); time; time = iterator.next()) {
    if (occurrences.push(event.getOccurrenceDetails(time)) === MAX_OCCURRENCES) {
      break
    }
  }
  return occurrences.map(describeOccurrence)
}

const readFeed = ({ feed, localTimes }) => {
  const calendar = new ICAL.Component(ICAL.parse(feed))
  const events = calendar
    .getAllSubcomponents('vevent')
    .map(component => new ICAL.Event(component, { exceptions: [] }))
  const zones = calendar.getAllSubcomponents('vtimezone').map(zone => new ICAL.Timezone(zone))
  return {
    name: calendar.getFirstPropertyValue('name'),
    occurrences: events
      .filter(event => !event.isRecurrenceException())
      .flatMap(event => listOccurrences(event, events)),
    offsets: Object.fromEntries(
      zones.map(zone => [
        zone.tzid,
        localTimes.map(time => zone.utcOffset(ICAL.Time.fromDateTimeString(time))),
      ]),
    ),
  }
}

for await (const line of createInterface({ input: process.stdin })) {
  process.stdout.write(`${JSON.stringify(readFeed(JSON.parse(line)))}\n`)
}
