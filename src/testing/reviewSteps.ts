import { act, fireEvent, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import type { ReviewDetail } from '@/types/api'
import { createTestApp } from './renderApp'

export const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 }

/** Launches the app on Review Detail, with a server that accepts either decision. */
export const openReviewDetail = async (
  review: ReviewDetail,
  { app = createTestApp(), window = PHONE_WINDOW } = {},
) => {
  Dimensions.set({ window })
  app.server
    .on('GET /reviews/{review_id}', review)
    .on('POST /reviews/{review_id}/approve', { ...review, state: 'approved' })
    .on('POST /reviews/{review_id}/reject', { ...review, state: 'rejected' })
  await app.launch()
  await app.navigate('ReviewDetail', { reviewId: review.id })
  await screen.findByRole('button', { name: /^(Approve|Done)$/ })
  return app
}

/** The page viewer draws nothing until it knows its size. */
export const layOutPageViewer = async (layout = { width: 358, height: 270 }) => {
  const viewer = await screen.findByTestId('page-viewer')
  await act(async () => fireEvent(viewer, 'layout', { nativeEvent: { layout } }))
}
