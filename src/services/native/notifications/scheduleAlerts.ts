import { compareAsc, isFuture } from 'date-fns'
import { Platform } from 'react-native'
import notifee, { TriggerType } from 'react-native-notify-kit'

import type { EventAlert } from '../../types'
import { createChannel, createNotification } from './content'

/** iOS keeps 64 pending notifications. Notifee documents a limit of 50 triggers on Android. */
export const MAX_SCHEDULED_ALERTS = Platform.OS === 'ios' ? 64 : 50

const scheduleAlert = ({ eventId, occurrenceStart, title, body, firesAt }: EventAlert) => {
  const timestamp = firesAt.getTime()
  const id = `alert:${eventId}:${occurrenceStart}:${timestamp}`
  return notifee.createTriggerNotification(
    createNotification('alerts', { id, title, body, data: { eventId, occurrenceStart } }),
    { type: TriggerType.TIMESTAMP, timestamp },
  )
}

const replaceAlertsNow = async (alerts: EventAlert[]) => {
  await createChannel('alerts')
  await notifee.cancelTriggerNotifications()
  // No await between the filter and the calls: the library rejects a time that has passed.
  const nextAlerts = alerts
    .filter(alert => isFuture(alert.firesAt))
    .sort((left, right) => compareAsc(left.firesAt, right.firesAt))
    .slice(0, MAX_SCHEDULED_ALERTS)
  await Promise.all(nextAlerts.map(scheduleAlert))
}

let previousReplacement: Promise<unknown> = Promise.resolve()

/** Calls run one at a time, so that a slow earlier one cannot restore a deleted event's alert. */
export const replaceAlerts = (alerts: EventAlert[]): Promise<void> => {
  const replacement = previousReplacement.then(() => replaceAlertsNow(alerts))
  previousReplacement = Promise.allSettled([replacement])
  return replacement
}
