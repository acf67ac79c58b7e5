import type { Review } from '@/types/api'
import { formatCount } from '@/utils/formatCount'
import { groupReviews } from './groupReviews'
import { getSourceTitle } from './sourceKinds'

/** The header of an item with several events. */
export interface GroupHeader {
  title: string
  sourceTitle: string
  /** The reviews that the header's button approves. */
  approvable: Review[]
  approvalLabel: string
}

export type PendingRow = { key: string } & (
  | { kind: 'header'; header: GroupHeader }
  | { kind: 'spacer' }
  | { kind: 'review'; review: Review; isFirst: boolean; isLast: boolean }
  | { kind: 'footnote'; text: string }
)

const listReviewRows = (reviews: Review[]): PendingRow[] =>
  reviews.map((review, index) => ({
    key: review.id,
    kind: 'review',
    review,
    isFirst: index === 0,
    isLast: index === reviews.length - 1,
  }))

/** `isPartial` means that the next page may hold more of the item's events. */
const listItemRows = (key: string, reviews: Review[], isPartial: boolean): PendingRow[] => {
  const source = reviews[0]?.source
  const sourceTitle = source ? getSourceTitle(source) : 'Item'
  const title = isPartial ? sourceTitle : `${sourceTitle} · ${formatCount(reviews.length, 'event')}`
  const approvable = reviews.filter(review => review.canQuickApprove)
  const areAllApprovable = approvable.length === reviews.length
  const approvalLabel =
    areAllApprovable && !isPartial ? 'Approve all' : `Approve ${approvable.length}`

  const rows: PendingRow[] = [
    { key, kind: 'header', header: { title, sourceTitle, approvable, approvalLabel } },
    ...listReviewRows(reviews),
  ]
  if (approvable.length > 0 && !areAllApprovable) {
    const text = `“${approvalLabel}” adds those that lack only a time. Open the rest to check them.`
    rows.push({ key: `${key}-footnote`, kind: 'footnote', text })
  }
  return rows
}

/** The rows of the Review list. `hasMore` means that `reviews` has a next page. */
export const listPendingRows = (reviews: Review[], hasMore: boolean): PendingRow[] => {
  const groups = groupReviews(reviews)
  const rows = groups.flatMap((group, index): PendingRow[] =>
    group.isOneItem
      ? listItemRows(group.key, group.reviews, hasMore && index === groups.length - 1)
      : [{ key: group.key, kind: 'spacer' }, ...listReviewRows(group.reviews)],
  )
  if (rows.length > 0 && !hasMore) {
    rows.push({ key: 'lifetime', kind: 'footnote', text: 'Items wait here for 30 days.' })
  }
  return rows
}
