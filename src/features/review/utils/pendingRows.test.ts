import { createReview } from '@/testing/factories'
import { listPendingRows } from './pendingRows'

const newsletterReviews = ['a', 'b'].map(id => createReview({ id, canQuickApprove: true }))

test('a complete item offers to approve all', () => {
  expect(listPendingRows(newsletterReviews, false)[0]).toMatchObject({
    header: { title: 'Fwd: Winter Fair · 2 events', approvalLabel: 'Approve all' },
  })
})

test('an item that may continue on the next page states no total', () => {
  expect(listPendingRows(newsletterReviews, true)[0]).toMatchObject({
    header: { title: 'Fwd: Winter Fair', approvalLabel: 'Approve 2' },
  })
})

test('an empty list has no footnote', () => {
  expect(listPendingRows([], false)).toEqual([])
})
