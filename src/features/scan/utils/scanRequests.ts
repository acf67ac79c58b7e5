import { milliseconds } from 'date-fns'
import type { Api, ApiClient } from '@/api/client'
import { ApiError, getErrorMessage, hasStatus, OfflineError, UserFacingError } from '@/api/errors'
import { loadSourceItem } from '@/features/review/hooks/useSourceItem'
import type { CaptureStorage, Services, UploadRequest } from '@/services'
import type { QueuedCapture, UploadFailure } from '@/store/captureQueueStore'
import type { Schemas, SourceItemDetail } from '@/types/api'

/** Allows for ten pages on a slow mobile connection, and for the server's wait for the result. */
const UPLOAD_TIMEOUT_MS = milliseconds({ minutes: 10 })

const RESULT_POLL_INTERVAL_MS = 1_500

class MissingFileError extends UserFacingError {
  constructor() {
    super('This scan is no longer on this phone. Please scan it again.')
  }
}

const getStoredFile = async (captureStorage: CaptureStorage, storedName: string) => {
  const file = await captureStorage.getFile(storedName)
  if (!file) {
    throw new MissingFileError()
  }
  return file
}

export const uploadCapture = async (
  { apiBaseUrl, captureStorage, uploader }: Services,
  { authHeaders, sendRequest }: ApiClient,
  { idempotencyKey, storedNames, calendarId, pickedKind }: QueuedCapture,
  options: Pick<UploadRequest, 'onProgress' | 'signal'>,
): Promise<Schemas['ScanResult']> => {
  const files = await Promise.all(storedNames.map(name => getStoredFile(captureStorage, name)))
  const response = await sendRequest(() =>
    uploader.upload({
      ...options,
      url: `${apiBaseUrl}/scan`,
      headers: { ...authHeaders, 'Idempotency-Key': idempotencyKey },
      fields: { kind: pickedKind ?? 'camera', ...(calendarId && { calendarId }) },
      files,
      timeoutMs: UPLOAD_TIMEOUT_MS,
    }),
  )
  return response.json()
}

/**
 * A 401 is temporary because the same request succeeds after the user signs in again. A 429 is not:
 * the scan limit lasts up to an hour, and every retry would upload the files again.
 */
const isTemporaryError = (error: unknown) =>
  error instanceof OfflineError ||
  hasStatus(error, 401) ||
  (error instanceof ApiError && error.status >= 500)

const getErrorCode = (error: unknown) => {
  if (error instanceof ApiError) {
    return error.code
  }
  if (error instanceof MissingFileError) {
    return 'missing_file'
  }
  return error instanceof OfflineError ? 'offline' : 'unexpected'
}

export const createUploadFailure = (error: unknown): UploadFailure => ({
  code: getErrorCode(error),
  message: getErrorMessage(error),
  isTemporary: isTemporaryError(error),
})

/** Whether no retry and no other calendar can make the server accept the file. */
export const isFileFailure = ({ code }: UploadFailure) =>
  ['file_too_large', 'unsupported_file', 'missing_file'].includes(code)

/** Polls through temporary errors. Resolves with null once `signal` is aborted. */
export const waitUntilProcessed = async (
  api: Api,
  sourceItemId: string,
  signal: AbortSignal,
): Promise<SourceItemDetail | null> => {
  while (!signal.aborted) {
    try {
      const item = await loadSourceItem(api, sourceItemId)
      if (item.status !== 'processing' && !signal.aborted) {
        return item
      }
    } catch (error) {
      if (!isTemporaryError(error)) {
        throw error
      }
    }
    await new Promise<void>(resolve => setTimeout(resolve, RESULT_POLL_INTERVAL_MS))
  }
  return null
}
