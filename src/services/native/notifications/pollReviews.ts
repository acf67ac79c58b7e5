import AsyncStorage from '@react-native-async-storage/async-storage'
import notifee from 'react-native-notify-kit'

import type { components } from '@/api/schema'

import { fetchOrThrow } from '../../fetchOrThrow'
import type { Services } from '../../types'
import { createChannel, createNotification } from './content'

type Schemas = components['schemas']
type Review = Schemas['ReviewView']

export type PollServices = Pick<Services, 'apiBaseUrl' | 'fetch' | 'tokenStorage'>

interface LastPoll {
  userId: string
  reviewIds: string[]
}

const LAST_POLL_KEY = 'notifications/last-poll'

const fetchAccount = async ({ apiBaseUrl, fetch, tokenStorage }: PollServices) => {
  const token = await tokenStorage.getToken()
  if (!token) {
    return null
  }
  const getJson = async <Body>(path: string) => {
    const headers = { Authorization: `Bearer ${token}` }
    return (await (await fetchOrThrow(fetch, apiBaseUrl + path, headers)).json()) as Body
  }

  const me = await getJson<Schemas['Me']>('/me')
  let page = await getJson<Schemas['ReviewPage']>('/reviews')
  const reviews = [...page.items]
  while (page.nextCursor) {
    page = await getJson(`/reviews?cursor=${encodeURIComponent(page.nextCursor)}`)
    reviews.push(...page.items)
  }
  return { me, reviews }
}

const readLastPoll = async (): Promise<LastPoll | null> =>
  JSON.parse((await AsyncStorage.getItem(LAST_POLL_KEY)) ?? 'null')

const saveLastPoll = (userId: string, reviews: Review[]) => {
  const lastPoll: LastPoll = { userId, reviewIds: reviews.map(review => review.id) }
  return AsyncStorage.setItem(LAST_POLL_KEY, JSON.stringify(lastPoll))
}

/** The same wording as the server's push. */
const getTitle = ({ kind, isCancellation }: Review) => {
  if (isCancellation) {
    return 'Cancellation to review'
  }
  return kind === 'update' ? 'Update to review' : 'New event to review'
}

const displayReview = (review: Review) =>
  notifee.displayNotification(
    createNotification('reviews', {
      id: `review:${review.id}`,
      title: getTitle(review),
      body: (review.current ?? review.proposed).title,
      data: { reviewId: review.id },
    }),
  )

/** Records the pending items without notifying, for when the user has the app open. */
export const markReviewsSeen = async (services: PollServices) => {
  const account = await fetchAccount(services)
  if (account) {
    await saveLastPoll(account.me.id, account.reviews)
  }
}

/** Shows one notification for each item that has appeared since this account's last check. */
export const notifyOfNewReviews = async (services: PollServices) => {
  const account = await fetchAccount(services)
  if (!account) {
    return
  }
  const { me, reviews } = account
  const lastPoll = await readLastPoll()
  if (me.notificationsOn && lastPoll?.userId === me.id) {
    await createChannel('reviews')
    const newReviews = reviews.filter(review => !lastPoll.reviewIds.includes(review.id))
    await Promise.all(newReviews.map(displayReview))
  }
  await saveLastPoll(me.id, reviews)
}
