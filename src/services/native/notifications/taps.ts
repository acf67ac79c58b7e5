import { Platform } from 'react-native'
import notifee, { type Event, EventType, type Notification } from 'react-native-notify-kit'

import { createTapChannel, type TapChannel } from '../../tapChannel'
import type { EventAlertTarget } from '../../types'

/**
 * Routes taps by the notification's data. Call it from the entry point, before rendering. On iOS
 * the library reports taps on remote notifications too, as long as `AppDelegate` installs no
 * `UNUserNotificationCenterDelegate` of its own.
 */
export const listenForTaps = () => {
  const reviewTaps = createTapChannel<string>()
  const alertTaps = createTapChannel<EventAlertTarget>()
  const openedIds = new Set<string>()

  const openNotification = ({ id, data = {} }: Notification = {}) => {
    // Android reports the tap that launched the app twice: as an event and as the initial one.
    if (!id || openedIds.has(id)) {
      return
    }
    openedIds.add(id)

    const { reviewId, eventId, occurrenceStart } = data
    if (typeof reviewId === 'string') {
      reviewTaps.emit(reviewId)
    } else if (typeof eventId === 'string' && typeof occurrenceStart === 'string') {
      alertTaps.emit({ eventId, occurrenceStart })
    }
  }

  const handleEvent = async ({ type, detail }: Event) => {
    if (type === EventType.PRESS) {
      openNotification(detail.notification)
    }
  }
  notifee.onForegroundEvent(handleEvent)
  notifee.onBackgroundEvent(handleEvent)

  const createOnOpen =
    <Payload>(channel: TapChannel<Payload>): TapChannel<Payload>['subscribe'] =>
    listener => {
      // Read on subscribing, since a background task can start JavaScript before any activity.
      if (Platform.OS === 'android') {
        notifee
          .getInitialNotification()
          .then(initial => openNotification(initial?.notification), console.warn)
      }
      return channel.subscribe(listener)
    }

  return { onReviewOpen: createOnOpen(reviewTaps), onAlertOpen: createOnOpen(alertTaps) }
}
