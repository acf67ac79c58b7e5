import { createStore } from 'zustand'

interface ConnectionState {
  /** What the system reports. */
  isDeviceConnected: boolean
  /** Whether the last request got a response. */
  isServerReachable: boolean
}

export const createConnectionStore = () =>
  createStore<ConnectionState>(() => ({ isDeviceConnected: true, isServerReachable: true }))

export type ConnectionStore = ReturnType<typeof createConnectionStore>

export const selectIsOnline = (state: ConnectionState) =>
  state.isDeviceConnected && state.isServerReachable
