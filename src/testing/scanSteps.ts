import { screen } from '@testing-library/react-native'
import { createScanResult, createSourceItemDetail } from './factories'
import { pressButton } from './pressButton'
import { createTestApp, type TestApp } from './renderApp'

/** An app whose server adds one event for every scan. */
export const createScanApp = (options?: Parameters<typeof createTestApp>[0]) => {
  const app = createTestApp(options)
  app.server
    .on('POST /scan', createScanResult())
    .on('GET /source-items/{source_item_id}', createSourceItemDetail())
    .on('POST /source-items/{source_item_id}/undo')
  return app
}

export const openScan = async (app: TestApp) => {
  await app.launch()
  await app.navigate('Tabs', { screen: 'ScanTab' })
  await screen.findByText(/Snap a letter or flyer$|Scan letters with Plus/)
}

export const scanWithCamera = async () => {
  await pressButton('Camera')
  await pressButton('Take photo')
  await pressButton('Use photo')
}

export const getSentKeys = (app: TestApp) =>
  app.server.getRequests('POST /scan').map(({ headers }) => headers.get('Idempotency-Key'))
