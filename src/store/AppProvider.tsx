import { focusManager, QueryClientProvider } from '@tanstack/react-query'
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import { type ReactNode, useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { useStore } from 'zustand'
import { createApiClient } from '@/api/client'
import { createPersistOptions, createQueryClient } from '@/api/resourceCache'
import { type Services, ServicesContext, useServices } from '@/services'
import { AppContext } from './AppContext'
import { createCaptureQueueStore } from './captureQueueStore'
import { createConnectionStore } from './connectionStore'
import { monitorConnection } from './monitorConnection'
import { createScanStore } from './scanStore'
import { createSessionStore, type SessionStore } from './sessionStore'
import { createToastStore } from './toastStore'

const createSessionScope = (services: Services, sessionStore: SessionStore) => {
  const { account, token, expireSession } = sessionStore.getState()
  const connectionStore = createConnectionStore()
  const credentials = token ? { token, onUnauthorized: () => expireSession(token) } : {}
  const lifetime = { isMounted: false }
  const isSessionActive = () => lifetime.isMounted && sessionStore.getState().token === token
  return {
    lifetime,
    queryClient: createQueryClient(),
    persistOptions: account && token ? createPersistOptions(account.id, isSessionActive) : null,
    context: {
      sessionStore,
      connectionStore,
      toastStore: createToastStore(),
      scanStore: createScanStore(),
      apiClient: createApiClient({ services, connectionStore, ...credentials }),
      captureQueueStore: account && createCaptureQueueStore(account.id),
    },
  }
}

interface SessionScopeProps {
  sessionStore: SessionStore
  children: ReactNode
}

/** Owns one session's client and cache, so a late response cannot reach the next account. */
const SessionScope = ({ sessionStore, children }: SessionScopeProps) => {
  const services = useServices()
  const [{ context, lifetime, queryClient, persistOptions }] = useState(() =>
    createSessionScope(services, sessionStore),
  )

  useEffect(
    () => monitorConnection(context.connectionStore, services.network, context.apiClient.api),
    [context, services],
  )
  useEffect(() => {
    lifetime.isMounted = true
    return () => {
      lifetime.isMounted = false
      context.toastStore.getState().hideToast()
    }
  }, [context, lifetime])

  return (
    <AppContext value={context}>
      {persistOptions ? (
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          {children}
        </PersistQueryClientProvider>
      ) : (
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      )}
    </AppContext>
  )
}

interface Props {
  services: Services
  children: ReactNode
}

/** Renders its children once the saved session is known, and remounts them when it changes. */
export const AppProvider = ({ services, children }: Props) => {
  const [sessionStore] = useState(() => createSessionStore(services))
  const { isRestored, token, restoreSession } = useStore(sessionStore)

  useEffect(() => {
    restoreSession()
  }, [restoreSession])

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    )
    return () => subscription.remove()
  }, [])

  return (
    <ServicesContext value={services}>
      {isRestored && (
        <SessionScope key={token} sessionStore={sessionStore}>
          {children}
        </SessionScope>
      )}
    </ServicesContext>
  )
}
