import { onlineManager } from '@tanstack/react-query'
import type { Api } from '@/api/client'
import type { NetworkStatus, Unsubscribe } from '@/services'
import { type ConnectionStore, selectIsOnline } from './connectionStore'

export const HEALTH_CHECK_INTERVAL_MS = 5_000

/** Keeps `store` current, and has the resources on screen reload when the connection returns. */
export const monitorConnection = (
  store: ConnectionStore,
  network: NetworkStatus,
  api: Api,
): Unsubscribe => {
  const checkUnreachableServer = () => {
    const { isDeviceConnected, isServerReachable } = store.getState()
    if (isDeviceConnected && !isServerReachable) {
      // The client records the outcome in the store.
      api.GET('/health').catch(() => {})
    }
  }

  const stopReloading = store.subscribe(state => onlineManager.setOnline(selectIsOnline(state)))
  const stopListening = network.subscribe(isDeviceConnected => {
    store.setState({ isDeviceConnected })
    checkUnreachableServer()
  })
  const timer = setInterval(checkUnreachableServer, HEALTH_CHECK_INTERVAL_MS)

  return () => {
    clearInterval(timer)
    stopListening()
    stopReloading()
  }
}
