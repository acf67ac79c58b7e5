import { type LocalFile, useServices } from '@/services'
import { useAppContext, useCaptureQueueStore, useShowToast } from '@/store/AppContext'
import type { QueuedCapture } from '@/store/captureQueueStore'
import { selectIsOnline } from '@/store/connectionStore'

export const useCaptureActions = () => {
  const { captureStorage } = useServices()
  const { connectionStore, scanStore } = useAppContext()
  const { addCapture, removeCapture } = useCaptureQueueStore().getState()
  const showToast = useShowToast()

  return {
    /** Queues a stored capture for upload. Online, the Scan screen follows it. */
    submitCapture: (capture: QueuedCapture, firstFile: LocalFile | null) => {
      const { idempotencyKey, calendarId } = capture
      const isOnline = selectIsOnline(connectionStore.getState())
      scanStore.setState({
        activeScan: isOnline ? { idempotencyKey, calendarId, firstFile, phase: 'uploading' } : null,
        fileError: null,
      })
      addCapture({ ...capture, isDraft: false, failure: undefined })
      if (!isOnline) {
        showToast({ message: 'Saved. It will be sent when you’re back online.' })
      }
    },

    /** Removes the entry first: a file without an entry is harmless, and the reverse is not. */
    deleteCapture: async ({ idempotencyKey, storedNames }: QueuedCapture) => {
      removeCapture(idempotencyKey)
      await Promise.allSettled(storedNames.map(name => captureStorage.deleteFile(name)))
    },
  }
}
