import { createContext, useContext } from 'react'
import { useStore } from 'zustand'
import type { ApiClient } from '@/api/client'
import type { CaptureQueueStore } from './captureQueueStore'
import { type ConnectionStore, selectIsOnline } from './connectionStore'
import type { ScanStore } from './scanStore'
import type { SessionStore } from './sessionStore'
import type { ToastStore } from './toastStore'

/** Everything here but `sessionStore` is rebuilt when a session starts or ends. */
export interface AppContextValue {
  sessionStore: SessionStore
  connectionStore: ConnectionStore
  toastStore: ToastStore
  scanStore: ScanStore
  apiClient: ApiClient
  /** Null unless an account is signed in or its session has expired. */
  captureQueueStore: CaptureQueueStore | null
}

export const AppContext = createContext<AppContextValue | null>(null)

export const useAppContext = (): AppContextValue => {
  const value = useContext(AppContext)
  if (!value) {
    throw new Error('useAppContext requires an AppProvider above the component')
  }
  return value
}

export const useApiClient = () => useAppContext().apiClient

export const useIsOnline = () => useStore(useAppContext().connectionStore, selectIsOnline)

export const useShowToast = () => useStore(useAppContext().toastStore, state => state.showToast)

export const useSession = () => useStore(useAppContext().sessionStore)

export const useCaptureQueueStore = (): CaptureQueueStore => {
  const { captureQueueStore } = useAppContext()
  if (!captureQueueStore) {
    throw new Error('useCaptureQueueStore requires a signed-in or expired account')
  }
  return captureQueueStore
}

export const useCaptureQueue = () => useStore(useCaptureQueueStore())
