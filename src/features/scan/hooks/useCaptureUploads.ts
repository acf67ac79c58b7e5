import { useEffect, useEffectEvent, useRef } from 'react'
import { useStore } from 'zustand'
import { useResourceCache } from '@/api/useResourceCache'
import { useServices } from '@/services'
import {
  useApiClient,
  useAppContext,
  useCaptureQueue,
  useIsOnline,
  useShowToast,
} from '@/store/AppContext'
import type { QueuedCapture, UploadFailure } from '@/store/captureQueueStore'
import { createUploadFailure, isFileFailure, uploadCapture } from '../utils/scanRequests'
import { useCaptureActions } from './useCaptureActions'
import { useScanReporter } from './useScanReporter'
import { useScanVisibility } from './useScanVisibility'

export const UPLOAD_RETRY_INTERVAL_MS = 15_000

/**
 * Clears temporary failures at launch, when the device reconnects and then periodically. It ignores
 * the server's reachability, which would loop while uploads fail and other requests succeed.
 */
const useUploadRetries = () => {
  const { isDeviceConnected } = useStore(useAppContext().connectionStore)
  const { captures, updateCapture } = useCaptureQueue()
  const clearTemporaryFailures = useEffectEvent(() =>
    captures
      .filter(capture => capture.failure?.isTemporary)
      .forEach(capture => updateCapture(capture.idempotencyKey, { failure: undefined })),
  )
  // The queue is empty until it has been read from storage.
  const hasCaptures = captures.length > 0

  useEffect(() => {
    if (isDeviceConnected && hasCaptures) {
      clearTemporaryFailures()
      const timer = setInterval(() => clearTemporaryFailures(), UPLOAD_RETRY_INTERVAL_MS)
      return () => clearInterval(timer)
    }
  }, [isDeviceConnected, hasCaptures])
}

/** Uploads the account's queued captures, one at a time, for as long as its session lasts. */
export const useCaptureUploads = () => {
  const services = useServices()
  const apiClient = useApiClient()
  const isOnline = useIsOnline()
  const { scanStore } = useAppContext()
  const { captures, updateCapture } = useCaptureQueue()
  const { deleteCapture } = useCaptureActions()
  const { invalidate } = useResourceCache()
  const reportResult = useScanReporter()
  const isScanVisible = useScanVisibility()
  const showToast = useShowToast()
  const sessionController = useRef(new AbortController())

  useUploadRetries()

  useEffect(() => {
    const controller = new AbortController()
    sessionController.current = controller
    return () => controller.abort()
  }, [])

  const handleFailure = (capture: QueuedCapture, failure: UploadFailure) => {
    const isActive = scanStore.getState().activeScan?.idempotencyKey === capture.idempotencyKey
    scanStore.getState().closeActiveScan(capture.idempotencyKey)
    // The user still has a picked file, so only its refusal needs keeping.
    if (isActive && capture.pickedKind && isFileFailure(failure)) {
      scanStore.setState({ fileError: failure.message })
      deleteCapture(capture)
    } else {
      updateCapture(capture.idempotencyKey, { failure })
    }
    if (failure.isTemporary) {
      return
    }
    services.haptics.trigger('error')
    invalidate(['me', 'calendars'])
    // Another scan's progress or result covers the list that gives the reason.
    if (!isScanVisible() || scanStore.getState().activeScan) {
      showToast({ message: 'A scan wasn’t added. Open Scan to see why.', isError: true })
    }
  }

  const startUpload = useEffectEvent(async (capture: QueuedCapture) => {
    const { idempotencyKey } = capture
    const { signal } = sessionController.current
    const onProgress = (progress: number) =>
      scanStore.setState({ upload: { idempotencyKey, progress } })

    onProgress(0)
    try {
      const result = await uploadCapture(services, apiClient, capture, { onProgress, signal })
      // After the session's end, the next session owns the stored queue and sends the key again.
      if (!signal.aborted) {
        deleteCapture(capture)
        reportResult({ idempotencyKey, sourceItemId: result.sourceItemId }, signal)
      }
    } catch (error) {
      if (!signal.aborted) {
        handleFailure(capture, createUploadFailure(error))
      }
    } finally {
      scanStore.setState({ upload: null })
    }
  })

  const nextCapture = captures.find(capture => !capture.isDraft && !capture.failure)
  const isUploading = useStore(scanStore, state => state.upload !== null)

  useEffect(() => {
    if (isOnline && nextCapture && !isUploading) {
      startUpload(nextCapture)
    }
  }, [isOnline, nextCapture, isUploading])

  // Offline, a scan that has not started its upload belongs in the queue's list, not at 0%.
  useEffect(() => {
    if (!isOnline && !isUploading && scanStore.getState().activeScan?.phase === 'uploading') {
      scanStore.setState({ activeScan: null })
    }
  }, [isOnline, isUploading, scanStore])
}
