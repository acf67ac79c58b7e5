import type { Schemas } from '@/types/api'

export const OFFLINE_MESSAGE = "You're offline"
export const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.'

/** An error whose `message` is written for the user. */
export class UserFacingError extends Error {}

/** The device has no connection, or the server did not answer. */
export class OfflineError extends UserFacingError {
  constructor() {
    super(OFFLINE_MESSAGE)
  }
}

/** The server refused a request. */
export class ApiError extends UserFacingError {
  readonly status: number
  readonly code: string
  /** A message for each invalid field. */
  readonly fields: Record<string, string>

  constructor(status: number, { code, message, fields }: Schemas['ErrorResponse']) {
    super(message)
    this.status = status
    this.code = code
    this.fields = fields ?? {}
  }
}

export const hasStatus = (error: unknown, status: number): error is ApiError =>
  error instanceof ApiError && error.status === status

export const getErrorMessage = (error: unknown): string =>
  error instanceof UserFacingError ? error.message : UNEXPECTED_ERROR_MESSAGE
