import { useNavigation } from '@react-navigation/native'
import { formatISO, startOfYesterday } from 'date-fns'
import { useEffect, useState } from 'react'
import { getData } from '@/api/client'
import { useResource } from '@/api/useResource'
import { useNotificationPermission } from '@/features/account/hooks/useNotificationPermission'
import { useDateFormat } from '@/hooks/useDateFormat'
import { type EventAlert, type EventAlertTarget, useServices } from '@/services'
import type { CalendarEvent } from '@/types/api'
import type { DateFormat } from '@/utils/dateFormat'
import { parseApiDate } from '@/utils/eventDates'
import { getAlertTime } from '../utils/alertTimes'
import { useOpenEvent } from './useOpenEvent'

/** A phone holds up to 64 alerts. The margin covers later events whose alerts come earlier. */
const ALERT_EVENT_LIMIT = 200

const createAlerts = (event: CalendarEvent, { formatEventTime }: DateFormat): EventAlert[] =>
  event.alertMinutes === null
    ? []
    : [
        {
          eventId: event.id,
          occurrenceStart: event.start,
          title: event.title,
          body: [formatEventTime(event), event.location].filter(Boolean).join(' · '),
          firesAt: getAlertTime(parseApiDate(event.start), event.alertMinutes, event.allDay),
        },
      ]

/** Keeps the phone's scheduled alerts in step with the server, and opens a tapped one's event. */
export const useEventAlerts = () => {
  const navigation = useNavigation()
  const openEvent = useOpenEvent()
  const dateFormat = useDateFormat()
  const { eventAlerts } = useServices()
  const { permission } = useNotificationPermission()
  const [tappedAlert, setTappedAlert] = useState<EventAlertTarget | null>(null)
  const { data: events, error } = useResource({
    key: ['events', 'alerts'],
    load: async api => {
      // From yesterday, so that an alert that is tapped late still finds its occurrence.
      const query = {
        hasAlert: true,
        from: formatISO(startOfYesterday()),
        limit: ALERT_EVENT_LIMIT,
      }
      return (await getData(api.GET('/events', { params: { query } }))).items
    },
  })

  useEffect(() => {
    if (events && permission === 'granted') {
      eventAlerts
        .replaceAll(events.flatMap(event => createAlerts(event, dateFormat)))
        .catch(failure => console.warn('eventAlerts.replaceAll failed', failure))
    }
  }, [eventAlerts, events, permission, dateFormat])

  useEffect(() => eventAlerts.onOpen(setTappedAlert), [eventAlerts])

  // On a cold start, the tap arrives before the events.
  useEffect(() => {
    if (!tappedAlert || !(events || error)) {
      return
    }
    const { eventId, occurrenceStart } = tappedAlert
    const event = events?.find(({ id, start }) => id === eventId && start === occurrenceStart)
    setTappedAlert(null)
    if (event) {
      openEvent(event)
    } else {
      navigation.navigate('EventDetail', { eventId })
    }
  }, [tappedAlert, events, error, navigation, openEvent])
}
