import { isSentAutomatically, type QueuedCapture } from '@/store/captureQueueStore'

/** What signing in again does with the queue. Undefined when it is empty. */
export const describeWaitingCaptures = (captures: QueuedCapture[]): string | undefined => {
  if (captures.length === 0) {
    return undefined
  }
  const [subject, pronoun] =
    captures.length === 1 ? ['Your scan is', 'it'] : [`Your ${captures.length} scans are`, 'them']
  return captures.every(isSentAutomatically)
    ? `${subject} kept on this phone and will be sent when you sign in again.`
    : `${subject} kept on this phone. After you sign in again, open Scan to check ${pronoun}.`
}
