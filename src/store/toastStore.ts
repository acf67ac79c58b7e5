import { AccessibilityInfo } from 'react-native'
import { createStore } from 'zustand'

export const UNDO_DURATION_MS = 10_000
const MESSAGE_DURATION_MS = 4_000

export interface ToastOptions {
  message: string
  isError?: boolean
  /** Adds an Undo button, with a countdown. */
  onUndo?: () => void
}

export interface Toast extends ToastOptions {
  durationMs: number
  expiresAt: number
}

interface ToastState {
  toast: Toast | null
  /** Replaces the current toast. */
  showToast: (options: ToastOptions) => void
  hideToast: () => void
  undoToast: () => void
}

export const createToastStore = () => {
  let timer: ReturnType<typeof setTimeout> | undefined

  return createStore<ToastState>((set, get) => ({
    toast: null,
    showToast: options => {
      const durationMs = options.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS
      clearTimeout(timer)
      timer = setTimeout(get().hideToast, durationMs)
      set({ toast: { ...options, durationMs, expiresAt: Date.now() + durationMs } })
      AccessibilityInfo.announceForAccessibility(options.message)
    },
    hideToast: () => {
      clearTimeout(timer)
      set({ toast: null })
    },
    undoToast: () => {
      const { toast, hideToast } = get()
      hideToast()
      toast?.onUndo?.()
    },
  }))
}

export type ToastStore = ReturnType<typeof createToastStore>
