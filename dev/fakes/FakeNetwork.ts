import type { NetworkStatus } from '@/services'

export class FakeNetwork implements NetworkStatus {
  isConnected = true
  private listeners = new Set<(isConnected: boolean) => void>()

  subscribe = (listener: (isConnected: boolean) => void) => {
    this.listeners.add(listener)
    listener(this.isConnected)
    return () => {
      this.listeners.delete(listener)
    }
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected
    this.listeners.forEach(listener => listener(isConnected))
  }

  /** Makes `send` fail as a request does in airplane mode, whenever `isConnected` is false. */
  requireConnection<Args extends unknown[], Result>(send: (...args: Args) => Promise<Result>) {
    return async (...args: Args): Promise<Result> => {
      if (!this.isConnected) {
        throw new TypeError('Network request failed')
      }
      return send(...args)
    }
  }
}
