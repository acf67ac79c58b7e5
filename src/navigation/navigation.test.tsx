import { fireEvent, screen } from '@testing-library/react-native'
import { POLL_INTERVAL_MS } from '@/api/useInboxPolling'
import {
  createCalendar,
  createEvent,
  createOutcome,
  createPage,
  createReview,
  createReviewPage,
  createTestApp,
  returnToForeground,
} from '@/testing'

test('a saved session opens Calendars', async () => {
  const app = createTestApp()

  await app.launch()

  expect(app.getCurrentRoute()?.name).toBe('Calendars')
})

test('no saved session opens Sign-in', async () => {
  const app = createTestApp({ isSignedIn: false })

  await app.launch()

  expect(app.getCurrentRoute()?.name).toBe('SignIn')
})

test('a tab opens its screen', async () => {
  const app = createTestApp()
  await app.launch()

  fireEvent.press(screen.getByLabelText('Settings'))

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen()
})

test('the Review badge counts pending items', async () => {
  const app = createTestApp()
  app.server.on('GET /reviews', createReviewPage([createReview()], { pendingCount: 4 }))

  await app.launch()

  expect(await screen.findByLabelText('Review, 4 pending')).toHaveTextContent(/4/)
})

test('the Review tab has a dot when only cards wait', async () => {
  const app = createTestApp()
  app.server.on('GET /reviews', createReviewPage([], { cardCount: 2 }))

  await app.launch()

  expect(await screen.findByLabelText('Review, 2 not added')).not.toHaveTextContent(/2/)
})

test('the Review badge updates when the app returns to the foreground', async () => {
  const app = createTestApp()
  app.server.on('GET /reviews', createReviewPage([createReview()]))
  await app.launch()
  await screen.findByLabelText('Review, 1 pending')
  app.server.on('GET /reviews', createReviewPage([createReview()], { pendingCount: 2 }))

  await returnToForeground()

  expect(await screen.findByLabelText('Review, 2 pending')).toBeOnTheScreen()
})

describe('while the app is open', () => {
  // With fake timers, a running animation requests frames without end, so these use real ones.
  const withinTwoPolls = { timeout: 2 * POLL_INTERVAL_MS, interval: 250 }

  const launchLoadedApp = async () => {
    const app = createTestApp()
    app.server.on('GET /reviews', createReviewPage([], { pendingCount: 2 }))
    await app.launch()
    await screen.findByText('Family')
    await screen.findByLabelText('Review, 2 pending')
    return app
  }

  test('a new pending item reaches the badge', async () => {
    const app = await launchLoadedApp()

    app.server.on('GET /reviews', createReviewPage([], { pendingCount: 3 }))

    expect(await screen.findByLabelText('Review, 3 pending', {}, withinTwoPolls)).toBeOnTheScreen()
  })

  test('an event filed from an email appears in Calendars', async () => {
    const app = await launchLoadedApp()
    const upcomingEvents = [createEvent({ title: 'Book swap' })]

    app.server
      .on('GET /recent-outcomes', createPage([createOutcome()]))
      .on('GET /calendars', createPage([createCalendar({ upcomingEvents })]))

    expect(await screen.findByText('Book swap', {}, withinTwoPolls)).toBeOnTheScreen()
  })
})
