import { useState } from 'react'
import { type LocalFile, useServices } from '@/services'
import { useCaptureQueueStore } from '@/store/AppContext'
import type { QueuedCapture } from '@/store/captureQueueStore'
import { useCaptureActions } from './useCaptureActions'

export interface DraftPage {
  file: LocalFile
  storedName: string
}

/**
 * The pages that the camera has taken. Each is in the queue as a draft from the moment it is
 * taken, so neither a crash nor an expired session loses it.
 */
export const useCaptureDraft = (calendarId: string | null) => {
  const { captureStorage, crypto } = useServices()
  const { addCapture } = useCaptureQueueStore().getState()
  const { submitCapture, deleteCapture } = useCaptureActions()
  const [idempotencyKey] = useState(() => crypto.createRandomString())
  const [pages, setPages] = useState<DraftPage[]>([])

  const createCapture = (capturedPages: DraftPage[]): QueuedCapture => ({
    idempotencyKey,
    storedNames: capturedPages.map(page => page.storedName),
    calendarId,
    capturedAt: new Date().toISOString(),
    isDraft: true,
  })

  /** Appends a page, or replaces the one at `index`. */
  const savePage = async (index: number, file: LocalFile) => {
    const replacedPage = pages[index]
    const newPages = [...pages]
    newPages[index] = { file, storedName: await captureStorage.saveFile(file) }
    setPages(newPages)
    addCapture(createCapture(newPages))
    await Promise.allSettled([replacedPage && captureStorage.deleteFile(replacedPage.storedName)])
  }

  return {
    pages,
    savePage,
    submit: () => submitCapture(createCapture(pages), pages[0]?.file ?? null),
    discard: () => deleteCapture(createCapture(pages)),
  }
}
