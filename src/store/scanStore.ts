import { createStore } from 'zustand'
import type { LocalFile } from '@/services'

/** The scan that the Scan screen follows. Any other reports its result in a toast. */
export interface ActiveScan {
  idempotencyKey: string
  calendarId: string | null
  firstFile: LocalFile | null
  phase: 'uploading' | 'reading' | 'finished' | 'undone'
  /** Set once the server has the scan. */
  sourceItemId?: string
}

interface ScanState {
  activeScan: ActiveScan | null
  /** The running upload. `progress` is from 0 to 1. */
  upload: { idempotencyKey: string; progress: number } | null
  /** Why the last picked file was refused. */
  fileError: string | null
  /** Does nothing unless the active scan has this key. */
  updateActiveScan: (idempotencyKey: string, changes: Partial<ActiveScan>) => void
  /** Does nothing unless the active scan has this key. */
  closeActiveScan: (idempotencyKey: string) => void
}

export const createScanStore = () =>
  createStore<ScanState>((set, get) => ({
    activeScan: null,
    upload: null,
    fileError: null,
    updateActiveScan: (idempotencyKey, changes) => {
      const { activeScan } = get()
      if (activeScan?.idempotencyKey === idempotencyKey) {
        set({ activeScan: { ...activeScan, ...changes } })
      }
    },
    closeActiveScan: idempotencyKey => {
      if (get().activeScan?.idempotencyKey === idempotencyKey) {
        set({ activeScan: null })
      }
    },
  }))

export type ScanStore = ReturnType<typeof createScanStore>
