import AsyncStorage from '@react-native-async-storage/async-storage'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import {
  createMe,
  createTestApp,
  expireSession,
  queueCapture,
  submitSignIn,
  type TestApp,
} from '@/testing'

const RESOURCES_KEY = 'accounts/user-1/resources'

const openSettings = async (app: TestApp) => {
  await app.navigate('Tabs', { screen: 'SettingsTab' })
  await screen.findByText('Forward emails to')
}

const waitForRoute = (app: TestApp, name: string) =>
  waitFor(() => expect(app.getCurrentRoute()?.name).toBe(name))

const signOut = async (app: TestApp) => {
  await openSettings(app)
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }))
  await app.chooseDialogButton('Sign out')
  await waitForRoute(app, 'SignIn')
}

describe('an expired session', () => {
  test('returns to Sign-in with the reason and the email', async () => {
    const app = createTestApp()
    expireSession(app)

    await app.launch()

    expect(await screen.findByText(/Your session has expired/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com')
  })

  test('keeps a waiting capture and says so', async () => {
    const app = createTestApp()
    await queueCapture(app)
    expireSession(app)

    await app.launch()

    expect(await screen.findByText(/Your scan is kept on this phone/)).toBeOnTheScreen()
    expect(app.services.captureStorage.files.size).toBe(1)
  })

  test("does not give its account's data to the next account", async () => {
    const app = createTestApp()
    await app.launch()
    await waitFor(async () => expect(await AsyncStorage.getItem(RESOURCES_KEY)).toMatch(/Family/))
    app.services.tokenStorage.token = null
    await app.relaunch()
    app.server.on('GET /me', createMe({ id: 'user-2' }))
    app.server.on('GET /calendars', { items: [], nextCursor: null })

    submitSignIn('alex@example.com')

    await waitForRoute(app, 'Calendars')
    expect(screen.queryByText('Family')).not.toBeOnTheScreen()
    expect(await AsyncStorage.getItem(RESOURCES_KEY)).toBeNull()
  })
})

test('a token left in the keychain by an earlier installation is not used', async () => {
  const app = createTestApp({ isSignedIn: false })
  app.services.tokenStorage.token = 'earlier-token'

  await app.launch()

  expect(app.getCurrentRoute()?.name).toBe('SignIn')
})

describe('signing out', () => {
  test('ends the session on the server and in the keychain', async () => {
    const app = createTestApp()
    await app.launch()

    await signOut(app)

    expect(app.server.getRequests('DELETE /session')).toHaveLength(1)
    expect(app.services.tokenStorage.token).toBeNull()
  })

  test('clears the cached lists', async () => {
    const app = createTestApp()
    await app.launch()
    await waitFor(async () => expect(await AsyncStorage.getItem(RESOURCES_KEY)).not.toBeNull())

    await signOut(app)

    expect(await AsyncStorage.getItem(RESOURCES_KEY)).toBeNull()
  })

  test('works offline', async () => {
    const app = createTestApp()
    await app.launch()
    await openSettings(app)
    await app.setConnected(false)

    await signOut(app)

    expect(app.services.tokenStorage.token).toBeNull()
  })

  test('stops pushes even when the server cannot be told', async () => {
    const app = createTestApp()
    app.services.push.permission = 'granted'
    await app.launch()
    await openSettings(app)
    await waitFor(() => expect(app.services.push.isRegistered).toBe(true))
    await app.setConnected(false)

    await signOut(app)

    expect(app.services.push.isRegistered).toBe(false)
  })

  test('first says that a capture is waiting', async () => {
    const app = createTestApp()
    await queueCapture(app)
    await app.launch()
    await openSettings(app)

    fireEvent.press(screen.getByRole('button', { name: 'Sign out' }))

    expect(app.services.dialogs.current?.message).toMatch(/Your scan is kept on this phone/)
  })
})

describe('deleting the account', () => {
  const pressDelete = async (app: TestApp) => {
    app.server.on('DELETE /me')
    await app.launch()
    await app.navigate('Tabs', { screen: 'SettingsTab', params: { screen: 'Account' } })
    fireEvent.press(await screen.findByRole('button', { name: 'Delete account' }))
  }

  test('returns to Sign-in and deletes waiting captures', async () => {
    const app = createTestApp()
    await queueCapture(app)
    await pressDelete(app)

    await app.chooseDialogButton('Delete account')

    await waitForRoute(app, 'SignIn')
    expect(app.server.getRequests('DELETE /me')).toHaveLength(1)
    expect(app.services.captureStorage.files.size).toBe(0)
  })

  test('does nothing when cancelled', async () => {
    const app = createTestApp()
    await pressDelete(app)

    await app.chooseDialogButton('Cancel')

    expect(app.server.getRequests('DELETE /me')).toEqual([])
  })
})
