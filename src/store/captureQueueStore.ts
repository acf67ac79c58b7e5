import AsyncStorage from '@react-native-async-storage/async-storage'
import { createStore } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import type { SourceKind } from '@/types/api'

export interface UploadFailure {
  /** The API's error code, or `offline` or `missing_file`. */
  code: string
  message: string
  /** A temporary failure is retried without the user. */
  isTemporary: boolean
}

export interface QueuedCapture {
  /** Sent with every attempt, so the server files the capture once. */
  idempotencyKey: string
  /** The name in `CaptureStorage` of each page. */
  storedNames: string[]
  calendarId: string | null
  capturedAt: string
  /** Absent for the camera. */
  pickedKind?: Exclude<SourceKind, 'email' | 'camera'>
  /** True until the user confirms the camera's pages. A draft is not uploaded. */
  isDraft?: boolean
  /** Why the last attempt failed. The capture is not uploaded while this is set. */
  failure?: UploadFailure
}

/** Whether the capture is uploaded without the user: it is neither a draft nor refused. */
export const isSentAutomatically = ({ isDraft, failure }: QueuedCapture) =>
  !isDraft && failure?.isTemporary !== false

interface CaptureQueueState {
  captures: QueuedCapture[]
  /** Appends `capture`, in place of any earlier version with its key. */
  addCapture: (capture: QueuedCapture) => void
  updateCapture: (idempotencyKey: string, changes: Partial<QueuedCapture>) => void
  removeCapture: (idempotencyKey: string) => void
}

const omitCapture = (captures: QueuedCapture[], idempotencyKey: string) =>
  captures.filter(capture => capture.idempotencyKey !== idempotencyKey)

/** One account's scans that the server has not received. They outlive its sessions. */
export const createCaptureQueueStore = (accountId: string) =>
  createStore<CaptureQueueState>()(
    persist(
      set => ({
        captures: [],
        addCapture: capture =>
          set(({ captures }) => ({
            captures: [...omitCapture(captures, capture.idempotencyKey), capture],
          })),
        updateCapture: (idempotencyKey, changes) =>
          set(({ captures }) => ({
            captures: captures.map(capture =>
              capture.idempotencyKey === idempotencyKey ? { ...capture, ...changes } : capture,
            ),
          })),
        removeCapture: idempotencyKey =>
          set(({ captures }) => ({ captures: omitCapture(captures, idempotencyKey) })),
      }),
      {
        name: `accounts/${accountId}/captures`,
        version: 1,
        storage: createJSONStorage(() => AsyncStorage),
      },
    ),
  )

export type CaptureQueueStore = ReturnType<typeof createCaptureQueueStore>
