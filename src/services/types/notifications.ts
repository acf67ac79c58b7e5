import type { Permission, Unsubscribe } from './common'

/** The permission is the app's one notification permission, so it covers `EventAlerts` too. */
export interface PushService extends Permission {
  /**
   * Starts delivery without prompting. Resolves with the token for `PUT /me/push-token`, or null
   * when permission is missing or the platform polls instead (Android). Rejects when the push
   * service or the server is unreachable. Call it at every signed-in launch and after a grant.
   */
  register(): Promise<string | null>
  /** Stops delivery until the next `register`. It needs no connection to the server. */
  unregister(): Promise<void>
  /** Reports taps. A tap made before any listener exists (a cold start) goes to the first one. */
  onOpen(listener: (reviewId: string) => void): Unsubscribe
}

export interface EventAlertTarget {
  eventId: string
  /** The `start` of the occurrence, as the API sent it. */
  occurrenceStart: string
}

export interface EventAlert extends EventAlertTarget {
  title: string
  body: string
  firesAt: Date
}

export interface EventAlerts {
  /**
   * Replaces every scheduled alert. Past ones are ignored, and only the earliest that fit the
   * platform's limit are kept. An empty list cancels all.
   */
  replaceAll(alerts: EventAlert[]): Promise<void>
  /** Reports taps. A tap made before any listener exists (a cold start) goes to the first one. */
  onOpen(listener: (target: EventAlertTarget) => void): Unsubscribe
}
