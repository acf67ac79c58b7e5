import type { Review } from '@/types/api'
import { parseApiDate } from '@/utils/eventDates'

export interface ReviewGroup {
  key: string
  /** Whether the reviews are one item's events. Otherwise each is its item's only one. */
  isOneItem: boolean
  reviews: Review[]
}

const compareStarts = (first: Review, second: Review) =>
  parseApiDate(first.proposed.start).getTime() - parseApiDate(second.proposed.start).getTime()

/** Gives each item with several events a group, in date order, and joins the rest between them. */
export const groupReviews = (reviews: Review[]): ReviewGroup[] => {
  const reviewsByItem = new Map<string, Review[]>()
  for (const review of reviews) {
    const { sourceItemId } = review
    reviewsByItem.set(sourceItemId, [...(reviewsByItem.get(sourceItemId) ?? []), review])
  }

  const groups: ReviewGroup[] = []
  for (const [sourceItemId, itemReviews] of reviewsByItem) {
    const previous = groups.at(-1)
    if (itemReviews.length > 1) {
      groups.push({ key: sourceItemId, isOneItem: true, reviews: itemReviews.sort(compareStarts) })
    } else if (previous && !previous.isOneItem) {
      previous.reviews.push(...itemReviews)
    } else {
      // The key does not name a member, so it stays the same when the first one leaves.
      groups.push({
        key: `after-${previous?.key ?? 'top'}`,
        isOneItem: false,
        reviews: itemReviews,
      })
    }
  }
  return groups
}
