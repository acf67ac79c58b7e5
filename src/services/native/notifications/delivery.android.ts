import BackgroundFetch from 'react-native-background-fetch'

import { markReviewsSeen, notifyOfNewReviews, type PollServices } from './pollReviews'

// The shortest period that Android's JobScheduler allows.
const FETCH_INTERVAL_MINUTES = 15

export const createPushDelivery = (services: PollServices) => {
  const finishTask = (taskId: string) => BackgroundFetch.finish(taskId)

  const runTask = async (taskId: string) => {
    // A failed check records nothing, so the next one reports the same items.
    await notifyOfNewReviews(services).catch(console.warn)
    finishTask(taskId)
  }

  // The headless task runs when the app has been terminated; `configure`'s callback, otherwise.
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  )

  return async () => {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      runTask,
      finishTask,
    )
    await markReviewsSeen(services)
    return null
  }
}

/** The background fetch checks nothing without a session token, so it needs no stopping. */
export const stopPushDelivery = async () => {}
