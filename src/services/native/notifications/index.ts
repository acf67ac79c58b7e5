import type { Services } from '../../types'
import { createPushDelivery, stopPushDelivery } from './delivery'
import { notificationPermission } from './permission'
import type { PollServices } from './pollReviews'
import { replaceAlerts } from './scheduleAlerts'
import { listenForTaps } from './taps'

/** Also registers the handlers that the system runs with no screen: taps and background fetch. */
export const createNotificationServices = (
  services: PollServices,
): Pick<Services, 'push' | 'eventAlerts'> => {
  const { onReviewOpen, onAlertOpen } = listenForTaps()
  const startDelivery = createPushDelivery(services)

  const register = async () =>
    (await notificationPermission.getPermission()) === 'granted' ? startDelivery() : null

  return {
    push: {
      ...notificationPermission,
      register,
      unregister: stopPushDelivery,
      onOpen: onReviewOpen,
    },
    eventAlerts: { replaceAll: replaceAlerts, onOpen: onAlertOpen },
  }
}
