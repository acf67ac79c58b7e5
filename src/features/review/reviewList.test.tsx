import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { addHours, subHours } from 'date-fns'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import {
  createDeferred,
  createErrorResponse,
  createEventFields,
  createFreeMe,
  createOutcome,
  createPage,
  createReview,
  createReviewPage,
  createSourceItem,
  createTestApp,
  pressButton,
  type TestApp,
} from '@/testing'
import type { Review, SourceItem } from '@/types/api'

const createQuickReview = (id: string, title: string) =>
  createReview({ id, proposed: createEventFields({ title }), canQuickApprove: true })

const openReview = async (app: TestApp) => {
  await app.launch()
  await app.navigate('Tabs', { screen: 'ReviewTab' })
  return app
}

/** The server drops a decided review from its list, and lists a reopened one again. */
const openWithReviews = (reviews: Review[]) => {
  const app = createTestApp()
  const decidedIds = new Set<string | undefined>()
  app.server
    .on('GET /reviews', () => createReviewPage(reviews.filter(({ id }) => !decidedIds.has(id))))
    .on('POST /reviews/quick-approve', ({ body }) =>
      body.reviewIds.forEach(id => decidedIds.add(id)),
    )
    .on('POST /reviews/{review_id}/reject', ({ params }) => {
      decidedIds.add(params.review_id)
      return createReview({ state: 'rejected' })
    })
    .on('POST /reviews/{review_id}/reopen', ({ params }) => {
      decidedIds.delete(params.review_id)
      return createReview()
    })
  return openReview(app)
}

const openWithItem = (item: SourceItem, app = createTestApp()) => {
  app.server
    .on('GET /source-items', ({ query }) => {
      const isDismissed = app.server.getRequests('POST /source-items/{source_item_id}/dismiss')[0]
      return createPage(query.status === item.status && !isDismissed ? [item] : [])
    })
    .on('POST /source-items/{source_item_id}/dismiss')
  return openReview(app)
}

const findRow = () => screen.findByRole('button', { name: /^Winter Fair, / })

const performAccessibilityAction = async (actionName: string) => {
  const row = await findRow()
  await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }))
}

const swipeRow = async (direction: 'left' | 'right') => {
  const row = await findRow()
  await act(async () => fireEvent(row, 'swipeableWillOpen', direction))
}

describe('the list', () => {
  test('says when there is nothing to review', async () => {
    await openWithReviews([])

    expect(await screen.findByText('Nothing to review.')).toBeOnTheScreen()
  })

  test("shows an item's kind and age", async () => {
    await openWithReviews([createReview({ createdAt: subHours(new Date(), 3).toISOString() })])

    expect(await findRow()).toHaveTextContent(/New.*3h$/)
  })

  test('warns of an item that expires soon', async () => {
    await openWithReviews([createReview({ expiresAt: addHours(new Date(), 50).toISOString() })])

    expect(await screen.findByText('Expires in 2 days')).toBeOnTheScreen()
  })

  test('opens an item', async () => {
    const app = await openWithReviews([createReview()])

    fireEvent.press(await findRow())

    expect(app.getCurrentRoute()).toMatchObject({ params: { reviewId: 'review-1' } })
  })

  test('renders only the first rows of a long page', async () => {
    await openWithReviews(
      Array.from({ length: 50 }, (_, index) =>
        createQuickReview(`review-${index}`, `Event ${index}`),
      ),
    )

    await screen.findByText('Event 0')

    expect(screen.queryByText('Event 49')).not.toBeOnTheScreen()
  })

  test('loads a further page', async () => {
    const app = createTestApp()
    app.server.on('GET /reviews', ({ query }) =>
      query.cursor
        ? createReviewPage([createQuickReview('review-2', 'Half term')])
        : createReviewPage([createReview()], { nextCursor: 'page-2' }),
    )
    await openReview(app)

    await pressButton('Show more')

    expect(await screen.findByText('Half term')).toBeOnTheScreen()
  })

  test('shows an item that is being read', async () => {
    await openWithItem(createSourceItem({ status: 'processing' }))

    expect(await screen.findByLabelText('Fwd: Winter Fair, being read')).toBeOnTheScreen()
  })

  test('opens a recently added event', async () => {
    const app = createTestApp()
    app.server.on('GET /recent-outcomes', createPage([createOutcome()]))
    await openReview(app)

    await pressButton(/Added to Family$/)

    expect(app.getCurrentRoute()).toMatchObject({ params: { eventId: 'event-1' } })
  })

  test('says when the failed items could not be loaded', async () => {
    const app = createTestApp()
    app.server.on('GET /source-items', createErrorResponse(500))

    await openReview(app)

    expect(await screen.findByText('Couldn’t load this list. Retry')).toBeOnTheScreen()
  })
})

describe('a shortcut', () => {
  const quickReview = createQuickReview('review-1', 'Winter Fair')

  test.each([
    ['a swipe', () => swipeRow('right')],
    ['an accessibility action', () => performAccessibilityAction('approve')],
  ])('approves by %s', async (_, approve) => {
    await openWithReviews([quickReview])

    await approve()

    await screen.findByText('Nothing to review.')
    expect(screen.getByText('Added to Family')).toBeOnTheScreen()
  })

  test.each([
    ['a swipe', () => swipeRow('left')],
    ['an accessibility action', () => performAccessibilityAction('reject')],
  ])('rejects by %s', async (_, reject) => {
    await openWithReviews([quickReview])

    await reject()

    await screen.findByText('Nothing to review.')
    expect(screen.getByText('Rejected')).toBeOnTheScreen()
  })

  test('cannot approve an item that must be opened', async () => {
    await openWithReviews([createReview()])

    expect(await findRow()).toHaveProp('accessibilityActions', [
      { name: 'reject', label: 'Reject' },
    ])
    expect(screen.UNSAFE_getByType(Swipeable).props.renderLeftActions).toBeUndefined()
  })

  test.each(['left', 'right'] as const)('is undone after a swipe to the %s', async direction => {
    await openWithReviews([quickReview])
    await swipeRow(direction)
    await screen.findByText('Nothing to review.')

    await pressButton('Undo')

    expect(await findRow()).toBeOnTheScreen()
  })

  test('is blocked offline', async () => {
    const app = await openWithReviews([quickReview])
    await findRow()
    await app.setConnected(false)

    await swipeRow('right')

    expect(screen.getByText("You're offline")).toBeOnTheScreen()
    expect(await findRow()).toBeOnTheScreen()
  })
})

describe("one item's events", () => {
  const bookSwap = createQuickReview('review-2', 'Book swap')
  const halfTerm = createQuickReview('review-3', 'Half term')

  test('are approved together', async () => {
    await openWithReviews([bookSwap, halfTerm])

    await pressButton(/^Approve all/)

    await screen.findByText('Nothing to review.')
    expect(screen.getByText('Added to Family: 2 events')).toBeOnTheScreen()
  })

  test('all return after Undo', async () => {
    await openWithReviews([bookSwap, halfTerm])
    await pressButton(/^Approve all/)
    await screen.findByText('Nothing to review.')

    await pressButton('Undo')

    expect(await screen.findByText('Fwd: Winter Fair · 2 events')).toBeOnTheScreen()
  })

  test('return after Undo, apart from one that can no longer be reopened', async () => {
    const app = await openWithReviews([bookSwap, halfTerm])
    await pressButton(/^Approve all/)
    await screen.findByText('Nothing to review.')
    const slowReply = createDeferred<Review>()
    app.server.on('POST /reviews/{review_id}/reopen', ({ params }) =>
      params.review_id === bookSwap.id ? createErrorResponse(409) : slowReply.promise,
    )

    await pressButton('Undo')
    app.server.on('GET /reviews', createReviewPage([halfTerm]))
    slowReply.resolve(halfTerm)

    expect(await screen.findByText('Half term')).toBeOnTheScreen()
  })

  test('are approved without the one that must be opened', async () => {
    const app = await openWithReviews([createReview(), bookSwap, halfTerm])

    await pressButton(/^Approve 2/)

    expect(app.server.getRequests('POST /reviews/quick-approve')[0]?.body).toEqual({
      reviewIds: ['review-2', 'review-3'],
    })
  })
})

describe('a failure card', () => {
  const noDate = createSourceItem({
    status: 'failed',
    errorCode: 'no_date',
    error: 'No date found',
  })

  test('opens its original', async () => {
    const app = await openWithItem(noDate)

    await pressButton(/^No date found/)

    expect(app.getCurrentRoute()).toMatchObject({ name: 'Original' })
  })

  test('can be dismissed', async () => {
    await openWithItem(noDate)

    await pressButton(/^Dismiss/)

    await waitFor(() => expect(screen.queryByText('No date found')).not.toBeOnTheScreen())
  })

  test('opens the editor with its subject as the title', async () => {
    const app = await openWithItem(noDate)

    await pressButton(/^Add manually/)

    expect(app.getCurrentRoute()?.params).toEqual({
      sourceItemId: 'source-1',
      initialFields: { title: 'Winter Fair' },
    })
  })

  test('leads to Upgrade at the monthly limit', async () => {
    const item = createSourceItem({ ...noDate, errorCode: 'monthly_limit' })
    const app = await openWithItem(item, createTestApp({ me: createFreeMe() }))

    await pressButton('Upgrade')

    expect(app.getCurrentRoute()).toMatchObject({ name: 'Upgrade', params: { reason: 'emails' } })
  })

  test("opens Gmail's confirmation link", async () => {
    const link = 'https://mail.google.com/mail/vf-abc'
    const app = await openWithItem({ ...noDate, errorCode: 'forwarding_confirmation', link })

    fireEvent.press(await screen.findByRole('link', { name: 'Confirm in Gmail' }))

    expect(app.services.links.openedUrls).toEqual([link])
  })
})
