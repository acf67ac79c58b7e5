import type { Unsubscribe } from './types'

export interface TapChannel<Payload> {
  emit(payload: Payload): void
  subscribe(listener: (payload: Payload) => void): Unsubscribe
}

/**
 * Delivers notification taps. A tap can launch the app before any screen listens, so the latest
 * undelivered one is held for the next listener.
 */
export const createTapChannel = <Payload>(): TapChannel<Payload> => {
  const listeners = new Set<(payload: Payload) => void>()
  let heldPayload: Payload | undefined

  return {
    emit(payload) {
      heldPayload = listeners.size === 0 ? payload : undefined
      listeners.forEach(listener => listener(payload))
    },
    subscribe(listener) {
      listeners.add(listener)
      const payload = heldPayload
      heldPayload = undefined
      if (payload !== undefined) {
        listener(payload)
      }
      return () => {
        listeners.delete(listener)
      }
    },
  }
}
