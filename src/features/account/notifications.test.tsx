import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'
import {
  acceptAccountChange,
  createErrorResponse,
  createMe,
  createReviewDetail,
  createTestApp,
  expireSession,
  returnToForeground,
  submitSignIn,
  type TestApp,
} from '@/testing'
import { NotificationPrompt } from './components/NotificationPrompt'

const getSavedTokens = (app: TestApp) =>
  app.server.getRequests('PUT /me/push-token').map(({ body }) => body)

const openSettings = async (app: TestApp) => {
  await app.launch()
  await app.navigate('Tabs', { screen: 'SettingsTab' })
  return screen.findByLabelText('Notifications')
}

describe('permission', () => {
  test('is not requested at launch', async () => {
    const app = createTestApp()

    await openSettings(app)

    expect(app.services.push.permission).toBe('undetermined')
  })

  test('is requested when notifications are switched on', async () => {
    const app = createTestApp({ me: createMe({ notificationsOn: false }) })
    acceptAccountChange(app, createMe())
    const notificationsSwitch = await openSettings(app)

    fireEvent(notificationsSwitch, 'valueChange', true)

    await waitFor(() => expect(getSavedTokens(app)).toHaveLength(1))
    expect(app.services.push.permission).toBe('granted')
  })

  test('is requested from the prompt, which then disappears', async () => {
    const app = createTestApp()
    await app.renderScreen(<NotificationPrompt />)

    fireEvent.press(await screen.findByRole('button', { name: 'Notify me' }))

    await waitFor(() => expect(screen.queryByText('Notify me')).not.toBeOnTheScreen())
    expect(app.services.push.permission).toBe('granted')
  })

  test('is not requested when the prompt is declined', async () => {
    const app = createTestApp()
    acceptAccountChange(app, createMe({ notificationsOn: false }))
    await app.renderScreen(<NotificationPrompt />)

    fireEvent.press(await screen.findByRole('button', { name: 'No thanks' }))

    await waitFor(() => expect(screen.queryByText('Notify me')).not.toBeOnTheScreen())
    expect(app.services.push.permission).toBe('undetermined')
  })

  test("when denied, Settings leads to the system's settings", async () => {
    const app = createTestApp()
    app.services.push.permission = 'denied'
    await openSettings(app)

    fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }))

    expect(app.services.links.hasOpenedSettings).toBe(true)
  })

  test("granted in the system's settings removes the warning", async () => {
    const app = createTestApp()
    app.services.push.permission = 'denied'
    await openSettings(app)
    await screen.findByText(/Notifications are turned off/)
    app.services.push.permission = 'granted'

    await returnToForeground()

    await waitFor(() =>
      expect(screen.queryByText(/Notifications are turned off/)).not.toBeOnTheScreen(),
    )
  })
})

describe('the push token', () => {
  test('is saved at launch when permission was granted', async () => {
    const app = createTestApp()
    app.services.push.permission = 'granted'

    await app.launch()

    const expectedToken = { token: app.services.push.token, platform: Platform.OS }
    await waitFor(() => expect(getSavedTokens(app)).toEqual([expectedToken]))
  })

  test('is sent again in the foreground after a failure', async () => {
    const app = createTestApp()
    app.services.push.permission = 'granted'
    app.server.on('PUT /me/push-token', createErrorResponse(500))
    await app.launch()
    await waitFor(() => expect(getSavedTokens(app)).toHaveLength(1))

    await returnToForeground()

    await waitFor(() => expect(getSavedTokens(app)).toHaveLength(2))
  })
})

describe('a tap opens Review Detail', () => {
  const createAppWithReview = (options?: Parameters<typeof createTestApp>[0]) => {
    const app = createTestApp(options)
    app.server.on('GET /reviews/{review_id}', createReviewDetail({ id: 'review-7' }))
    return app
  }

  const waitForReviewDetail = (app: TestApp) =>
    waitFor(() =>
      expect(app.getCurrentRoute()).toMatchObject({
        name: 'ReviewDetail',
        params: { reviewId: 'review-7' },
      }),
    )

  test('while the app is open', async () => {
    const app = createAppWithReview()
    await app.launch()

    await act(async () => app.services.push.simulateTap('review-7'))

    await waitForReviewDetail(app)
  })

  test('from a cold start', async () => {
    const app = createAppWithReview()
    app.services.push.simulateTap('review-7')

    await app.launch()

    await waitForReviewDetail(app)
  })

  test('after signing in', async () => {
    const app = createAppWithReview({ isSignedIn: false })
    app.services.push.simulateTap('review-7')
    await app.launch()

    submitSignIn()

    await waitForReviewDetail(app)
  })

  test('after signing in again, when the session turns out to have expired', async () => {
    const app = createAppWithReview()
    expireSession(app)
    app.services.push.simulateTap('review-7')
    await app.launch()
    await screen.findByText(/Your session has expired/)

    submitSignIn()

    await waitForReviewDetail(app)
  })
})
