import notifee from 'react-native-notify-kit'

import { createFakeServices } from '../../../../dev/fakes'
import { markReviewsSeen, notifyOfNewReviews } from './pollReviews'

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'))

/** A signed-in account that has seen "old". The server returns one item per page. */
const createAccount = async () => {
  const me = { id: 'user-1', notificationsOn: true }
  const reviewIds = ['old']
  const services = createFakeServices({
    fetch: async ({ url }) => {
      const index = Number(url.split('cursor=')[1] ?? 0)
      const items = [{ id: reviewIds[index], kind: 'new', proposed: { title: 'Book swap' } }]
      const nextCursor = index + 1 < reviewIds.length ? String(index + 1) : null
      return new Response(JSON.stringify(url.endsWith('/me') ? me : { items, nextCursor }))
    },
  })
  services.tokenStorage.token = 'token'
  await markReviewsSeen(services)
  return { services, me, reviewIds }
}

const getNotifiedIds = () =>
  jest.mocked(notifee.displayNotification).mock.calls.map(([{ data }]) => data?.reviewId)

beforeEach(() => jest.clearAllMocks())

test('each new item on any page is notified once', async () => {
  const { services, reviewIds } = await createAccount()
  reviewIds.push('first', 'second')

  await notifyOfNewReviews(services)
  await notifyOfNewReviews(services)

  expect(getNotifiedIds()).toEqual(['first', 'second'])
})

test('an item that arrives while notifications are off is never notified', async () => {
  const { services, me, reviewIds } = await createAccount()
  reviewIds.push('new')

  me.notificationsOn = false
  await notifyOfNewReviews(services)
  me.notificationsOn = true
  await notifyOfNewReviews(services)

  expect(getNotifiedIds()).toEqual([])
})

test("another account's existing items are not notified", async () => {
  const { services, me, reviewIds } = await createAccount()
  me.id = 'user-2'
  reviewIds.push('existing')

  await notifyOfNewReviews(services)

  expect(getNotifiedIds()).toEqual([])
})

test('nothing is notified after signing out', async () => {
  const { services, reviewIds } = await createAccount()
  reviewIds.push('new')
  await services.tokenStorage.clearToken()

  await notifyOfNewReviews(services)

  expect(getNotifiedIds()).toEqual([])
})

test('an item missed by a failed check is notified by the next one', async () => {
  const { services, reviewIds } = await createAccount()
  reviewIds.push('new')
  services.network.setConnected(false)
  await expect(notifyOfNewReviews(services)).rejects.toThrow(TypeError)

  services.network.setConnected(true)
  await notifyOfNewReviews(services)

  expect(getNotifiedIds()).toEqual(['new'])
})
