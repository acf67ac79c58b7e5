import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, render, screen, waitFor } from '@testing-library/react-native'
import type { ReactElement } from 'react'
import { AppState, type AppStateStatus } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import type { RootStackParamList } from '@/navigation/types'
import { AppProvider } from '@/store/AppProvider'
import { createSessionStore } from '@/store/sessionStore'
import type { Calendar, Me } from '@/types/api'
import { App } from '../../App'
import { createFakeServices } from '../../dev/fakes'
import {
  createCalendar,
  createClientConfig,
  createMe,
  createPage,
  createReviewPage,
} from './factories'
import { FakeServer } from './FakeServer'

export const SESSION_TOKEN = 'session-token'

const Stack = createNativeStackNavigator()

interface Options {
  me?: Me
  calendars?: Calendar[]
  isSignedIn?: boolean
}

/** A signed-in Plus account with one empty calendar. Arrange `server` and `services`, then launch. */
export const createTestApp = ({
  me = createMe(),
  calendars = [createCalendar()],
  isSignedIn = true,
}: Options = {}) => {
  const server = new FakeServer()
    .on('GET /health')
    .on('GET /config', createClientConfig())
    .on('POST /session', { token: SESSION_TOKEN })
    .on('DELETE /session')
    .on('GET /me', me)
    .on('PUT /me/push-token')
    .on('POST /entitlement/refresh', me)
    .on('GET /calendars', createPage(calendars))
    .on('GET /calendars/{calendar_id}/events', createPage())
    .on('GET /calendars/{calendar_id}/members', createPage())
    .on('GET /events', createPage())
    .on('GET /invites', createPage())
    .on('GET /reviews', createReviewPage())
    .on('GET /source-items', createPage())
    .on('GET /recent-outcomes', createPage())
  const services = createFakeServices({ fetch: server.fetch })
  const navigation = createNavigationContainerRef<RootStackParamList>()
  const sessionSaved =
    isSignedIn &&
    createSessionStore(services)
      .getState()
      .startSession({ id: me.id, email: me.email }, SESSION_TOKEN)

  const renderWhenReady = async (element: ReactElement) => {
    await sessionSaved
    render(element)
    await waitFor(() => expect(navigation.isReady()).toBe(true))
  }

  const launch = () => renderWhenReady(<App services={services} navigationRef={navigation} />)

  return {
    me,
    server,
    services,
    /** Renders the whole app. */
    launch,
    /** Quits and launches again, keeping only what was persisted. */
    relaunch: () => {
      screen.unmount()
      return launch()
    },
    /** Renders `element` as the only screen, with the app's providers. */
    renderScreen: (element: ReactElement) =>
      renderWhenReady(
        <GestureHandlerRootView>
          <AppProvider services={services}>
            <NavigationContainer ref={navigation}>
              <Stack.Navigator>
                <Stack.Screen name="Test">{() => element}</Stack.Screen>
              </Stack.Navigator>
            </NavigationContainer>
          </AppProvider>
        </GestureHandlerRootView>,
      ),
    navigate: <Name extends keyof RootStackParamList>(
      name: Name,
      params?: RootStackParamList[Name],
    ) => act(async () => navigation.dispatch({ type: 'NAVIGATE', payload: { name, params } })),
    goBack: () => act(async () => navigation.goBack()),
    getCurrentRoute: () => navigation.getCurrentRoute(),
    setConnected: (isConnected: boolean) =>
      act(async () => services.network.setConnected(isConnected)),
    /** Waits for a dialog or menu, then presses the button with this label. */
    chooseDialogButton: async (label: string) => {
      await waitFor(() => expect(services.dialogs.current).toBeDefined())
      await act(async () => services.dialogs.choose(label))
    },
  }
}

export type TestApp = ReturnType<typeof createTestApp>

const appStateListeners = new Set<(state: AppStateStatus) => void>()

jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
  appStateListeners.add(listener)
  return { remove: () => appStateListeners.delete(listener) }
})

export const setAppState = (state: AppStateStatus) =>
  act(async () => appStateListeners.forEach(listener => listener(state)))

/** Sends the app to the background and brings it back. */
export const returnToForeground = async () => {
  await setAppState('background')
  await setAppState('active')
}
