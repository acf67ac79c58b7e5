import AsyncStorage from '@react-native-async-storage/async-storage'
import { createStore } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

export interface QueuedCapture {
  /** Sent with every attempt, so the server files the capture once. */
  idempotencyKey: string
  /** The name in `CaptureStorage` of each page. */
  storedNames: string[]
  calendarId: string | null
  capturedAt: string
}

interface CaptureQueueState {
  captures: QueuedCapture[]
  addCapture: (capture: QueuedCapture) => void
  removeCapture: (idempotencyKey: string) => void
}

/** One account's camera captures that the server has not received. They outlive its sessions. */
export const createCaptureQueueStore = (accountId: string) =>
  createStore<CaptureQueueState>()(
    persist(
      set => ({
        captures: [],
        addCapture: capture => set(({ captures }) => ({ captures: [...captures, capture] })),
        removeCapture: idempotencyKey =>
          set(({ captures }) => ({
            captures: captures.filter(capture => capture.idempotencyKey !== idempotencyKey),
          })),
      }),
      {
        name: `accounts/${accountId}/captures`,
        version: 1,
        storage: createJSONStorage(() => AsyncStorage),
      },
    ),
  )

export type CaptureQueueStore = ReturnType<typeof createCaptureQueueStore>
