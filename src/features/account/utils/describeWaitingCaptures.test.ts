import type { QueuedCapture } from '@/store/captureQueueStore'
import { describeWaitingCaptures } from './describeWaitingCaptures'

const queued: QueuedCapture = {
  idempotencyKey: 'capture-1',
  storedNames: ['page.jpg'],
  calendarId: null,
  capturedAt: '2030-01-01T09:00:00Z',
}
const interrupted = { ...queued, failure: { code: 'offline', message: '', isTemporary: true } }
const refused = { ...queued, failure: { code: 'on_hold', message: '', isTemporary: false } }

test('queued and interrupted captures will be sent', () => {
  expect(describeWaitingCaptures([queued, interrupted])).toBe(
    'Your 2 scans are kept on this phone and will be sent when you sign in again.',
  )
})

test.each([
  ['a draft', { ...queued, isDraft: true }],
  ['a refused capture', refused],
])('%s directs the user to Scan', (_, capture) => {
  expect(describeWaitingCaptures([capture])).toBe(
    'Your scan is kept on this phone. After you sign in again, open Scan to check it.',
  )
})

test('one refused capture among others directs the user to Scan', () => {
  expect(describeWaitingCaptures([queued, refused])).toMatch(/open Scan to check them\.$/)
})
