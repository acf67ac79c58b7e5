import NetInfo from '@react-native-community/netinfo'

import type { NetworkStatus } from '../types'

export const createNetworkStatus = (apiBaseUrl: string): NetworkStatus => {
  // By default NetInfo polls a Google URL. The app's own requests show whether the server is up.
  NetInfo.configure({ reachabilityUrl: `${apiBaseUrl}/health`, reachabilityShouldRun: () => false })

  return {
    // `isConnected` is null while unknown, which must not block requests.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  }
}
