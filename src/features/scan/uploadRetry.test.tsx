import { act, screen } from '@testing-library/react-native'
import { createErrorResponse, createScanResult, pressButton } from '@/testing'
import { createScanApp, getSentKeys, openScan } from '@/testing/scanSteps'
import { UPLOAD_RETRY_INTERVAL_MS } from './hooks/useCaptureUploads'

jest.useFakeTimers()

const dropConnection = () => Promise.reject(new TypeError('Network request failed'))

/** Only uploads fail: the server answers every other request. */
const failUpload = async (respond: () => Promise<Response>) => {
  const app = createScanApp()
  app.server.on('POST /scan', respond)
  await openScan(app)
  await pressButton('Photo library')
  await screen.findByText('Not sent yet')
  return app
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs))

test('an interrupted upload is repeated with the same key when the device reconnects', async () => {
  const app = await failUpload(dropConnection)
  app.server.on('POST /scan', createScanResult())

  await app.setConnected(false)
  await app.setConnected(true)

  await screen.findByText('Added to Family')
  const [firstKey] = getSentKeys(app)
  expect(getSentKeys(app)).toEqual([firstKey, firstKey])
})

test('an upload that keeps failing is not repeated before the retry interval', async () => {
  const app = await failUpload(dropConnection)

  await advanceTime(UPLOAD_RETRY_INTERVAL_MS / 2)

  expect(getSentKeys(app)).toHaveLength(1)
})

test('an upload is repeated after a server error', async () => {
  const app = await failUpload(async () => createErrorResponse(500))
  app.server.on('POST /scan', createScanResult())

  await advanceTime(UPLOAD_RETRY_INTERVAL_MS)

  expect(await screen.findByText('Added to Family')).toBeOnTheScreen()
})
