import { createEventFields, createReview } from '@/testing/factories'
import type { Review } from '@/types/api'
import { groupReviews } from './groupReviews'

const createItemReview = (id: string, sourceItemId: string, start = '2030-01-01') =>
  createReview({ id, sourceItemId, proposed: createEventFields({ start }) })

const getGroupedIds = (reviews: Review[]) =>
  groupReviews(reviews).map(group => group.reviews.map(({ id }) => id))

test('items with one event share a group, up to an item with several', () => {
  const reviews = [
    createItemReview('a', 'email'),
    createItemReview('b', 'flyer'),
    createItemReview('c', 'newsletter'),
    createItemReview('d', 'newsletter'),
    createItemReview('e', 'letter'),
  ]

  expect(getGroupedIds(reviews)).toEqual([['a', 'b'], ['c', 'd'], ['e']])
})

test("one item's events are in date order", () => {
  const reviews = [
    createItemReview('later', 'newsletter', '2030-02-01'),
    createItemReview('earlier', 'newsletter', '2030-01-01'),
  ]

  expect(getGroupedIds(reviews)).toEqual([['earlier', 'later']])
})
