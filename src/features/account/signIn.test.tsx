import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import {
  createClientConfig,
  createDeferred,
  createErrorResponse,
  createTestApp,
  SESSION_TOKEN,
  submitSignIn,
  type TestApp,
} from '@/testing'

const launchSignedOut = async () => {
  const app = createTestApp({ isSignedIn: false })
  await app.launch()
  return app
}

const waitForTabs = (app: TestApp) =>
  waitFor(() => expect(app.getCurrentRoute()?.name).toBe('Calendars'))

describe('with a password', () => {
  test('success opens the tabs and keeps the token in the keychain', async () => {
    const app = await launchSignedOut()

    submitSignIn()

    await waitForTabs(app)
    expect(app.services.tokenStorage.token).toBe(SESSION_TOKEN)
  })

  test("the request has the trimmed email and the device's zone and locale", async () => {
    const app = await launchSignedOut()

    submitSignIn(' sam@example.com ', ' secret ')

    await waitForTabs(app)
    expect(app.server.getRequests('POST /session')[0]?.body).toEqual({
      email: 'sam@example.com',
      password: ' secret ',
      timezone: 'Europe/London',
      locale: 'en-GB',
    })
  })

  test.each([
    [401, 'Wrong email or password'],
    [429, 'Too many attempts. Try again in a few minutes.'],
  ])('status %i shows "%s" and keeps the input', async (status, message) => {
    const app = await launchSignedOut()
    app.server.on('POST /session', createErrorResponse(status, { message }))

    submitSignIn('sam@example.com')

    expect(await screen.findByRole('alert')).toHaveTextContent(message)
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com')
  })

  test('an unreachable server is named as the cause', async () => {
    const app = await launchSignedOut()
    app.server.isReachable = false

    submitSignIn()

    expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach the server/)
  })

  test('a second attempt is sent at once after the server was unreachable', async () => {
    const app = await launchSignedOut()
    app.server.isReachable = false
    submitSignIn()
    await screen.findByRole('alert')
    app.server.isReachable = true

    submitSignIn()

    await waitForTabs(app)
  })

  test('empty fields are named and nothing is sent', async () => {
    const app = await launchSignedOut()

    submitSignIn('', '')

    expect(await screen.findByText('Enter your email')).toBeOnTheScreen()
    expect(screen.getByText('Enter your password')).toBeOnTheScreen()
    expect(app.server.getRequests('POST /session')).toEqual([])
  })

  test('the button is busy while the request runs', async () => {
    const app = await launchSignedOut()
    const reply = createDeferred<{ token: string }>()
    app.server.on('POST /session', () => reply.promise)

    submitSignIn()

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy()
    reply.resolve({ token: SESSION_TOKEN })
    await waitForTabs(app)
  })

  test('the password can be shown', async () => {
    await launchSignedOut()

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }))

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false)
  })
})

test.each([
  ['Create an account', createClientConfig().signUpUrl],
  ['Forgot your password?', createClientConfig().passwordResetUrl],
])('"%s" opens its web page', async (name, expectedUrl) => {
  const app = await launchSignedOut()

  fireEvent.press(screen.getByRole('link', { name }))

  await waitFor(() => expect(app.services.browser.openedUrls).toEqual([expectedUrl]))
})

describe('with a provider', () => {
  const getParameter = (url: string, name: string) => new URL(url).searchParams.get(name)

  /** `getQuery` gives the redirect's query string from the `state` that the app sent. */
  const signInWithProvider = async (getQuery: (state: string | null) => string) => {
    const app = createTestApp({ isSignedIn: false })
    const providerUrl = 'https://calendar.example.com/provider'
    app.server
      .on('GET /config', createClientConfig({ providerName: 'Oakfield ID', providerUrl }))
      .on('POST /session/provider', { token: SESSION_TOKEN })
    app.services.browser.getRedirectUrl = async url =>
      `lettercalendar://sign-in?${getQuery(getParameter(url, 'state'))}`
    await app.launch()
    fireEvent.press(await screen.findByRole('button', { name: 'Continue with Oakfield ID' }))
    return app
  }

  test('there is no button unless the server has a provider', async () => {
    const app = await launchSignedOut()

    await waitFor(() => expect(app.server.getRequests('GET /config')).toHaveLength(1))

    expect(screen.queryByRole('button', { name: /Continue with/ })).not.toBeOnTheScreen()
  })

  test("the one-time code is exchanged with the challenge's verifier", async () => {
    const app = await signInWithProvider(state => `code=one-time&state=${state}`)

    await waitForTabs(app)

    const { body } = app.server.getRequests('POST /session/provider')[0]!
    const challenge = getParameter(app.services.browser.openedUrls[0]!, 'codeChallenge')
    expect(body.code).toBe('one-time')
    expect(app.services.crypto.hashSha256(body.codeVerifier)).toBe(challenge)
  })

  test('a redirect with another state is not exchanged', async () => {
    const app = await signInWithProvider(() => 'code=one-time&state=other')

    expect(await screen.findByRole('alert')).toHaveTextContent(/didn’t finish/)
    expect(app.server.getRequests('POST /session/provider')).toEqual([])
  })

  test('an email without an account is explained', async () => {
    await signInWithProvider(state => `error=no_account&state=${state}`)

    expect(await screen.findByRole('alert')).toHaveTextContent(/no account for that email/)
  })

  test('cancelling shows no error', async () => {
    await signInWithProvider(state => `error=cancelled&state=${state}`)

    await screen.findByRole('button', { name: 'Continue with Oakfield ID', busy: false })

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen()
  })
})
