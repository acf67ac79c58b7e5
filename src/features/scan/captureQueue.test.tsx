import { screen, waitFor } from '@testing-library/react-native'
import {
  createCalendar,
  createDeferred,
  createErrorResponse,
  createFreeMe,
  createMe,
  createOutcome,
  createScanResult,
  createSourceItemDetail,
  pressButton,
  submitSignIn,
} from '@/testing'
import { createScanApp, getSentKeys, openScan, scanWithCamera } from '@/testing/scanSteps'

const HOLD_REASON = 'On hold: Free includes one calendar.'
const holdRefusal = createErrorResponse(409, { code: 'on_hold', message: HOLD_REASON })

const captureOffline = async (app = createScanApp()) => {
  await openScan(app)
  await app.setConnected(false)
  await scanWithCamera()
  await screen.findByText('Not sent yet')
  return app
}

const captureRefused = async (refusal = holdRefusal) => {
  const school = createCalendar({ id: 'calendar-2', name: 'School', isDefault: false })
  const app = createScanApp({ calendars: [createCalendar(), school] })
  app.server.on('POST /scan', refusal)
  await openScan(app)
  await scanWithCamera()
  await waitFor(() => expect(app.server.getRequests('POST /scan')).toHaveLength(1))
  await screen.findByText(/Not sent yet|will be sent when you sign in/)
  app.server.on('POST /scan', createScanResult())
  return app
}

describe('an offline capture', () => {
  test('is uploaded once when the connection returns, on another tab too', async () => {
    const app = await captureOffline()
    await app.navigate('Tabs', { screen: 'SettingsTab' })

    await app.setConnected(true)

    await screen.findByText('Added to Family')
    expect(getSentKeys(app)).toHaveLength(1)
  })

  test('is deleted from the phone after its upload', async () => {
    const app = await captureOffline()

    await app.setConnected(true)

    await screen.findByText('Added to Family')
    expect(app.services.captureStorage.files.size).toBe(0)
    expect(screen.queryByText('Not sent yet')).not.toBeOnTheScreen()
  })

  test('survives a restart', async () => {
    const app = await captureOffline()
    await app.relaunch()

    await app.setConnected(true)

    expect(await screen.findByText('Added to Family')).toBeOnTheScreen()
  })

  test('has a key of its own', async () => {
    const app = await captureOffline()
    await scanWithCamera()

    await app.setConnected(true)

    await waitFor(() => expect(new Set(getSentKeys(app)).size).toBe(2))
  })

  test('that is held is announced without leaving the current screen', async () => {
    const app = await captureOffline()
    const outcomes = [createOutcome({ kind: 'review', eventId: null, reviewId: 'review-1' })]
    app.server.on('GET /source-items/{source_item_id}', createSourceItemDetail({ outcomes }))

    await app.setConnected(true)

    await screen.findByText('Your scan: 1 event waiting in Review')
    expect(app.getCurrentRoute()?.name).toBe('Scan')
  })

  test('whose file has disappeared says so', async () => {
    const app = await captureOffline()
    app.services.captureStorage.files.clear()

    await app.setConnected(true)

    expect(await screen.findByText(/no longer on this phone/)).toBeOnTheScreen()
  })

  test('reports a refusal on another tab', async () => {
    const app = await captureOffline()
    app.server.on('POST /scan', holdRefusal)
    await app.navigate('Tabs', { screen: 'SettingsTab' })

    await app.setConnected(true)

    expect(await screen.findByText(/A scan wasn’t added/)).toBeOnTheScreen()
  })
})

describe('after an expired session, a capture', () => {
  const expiry = createErrorResponse(401, { code: 'unauthorized' })

  test('is uploaded when its account signs in again', async () => {
    await captureRefused(expiry)

    submitSignIn()

    expect(await screen.findByText('Added to Family')).toBeOnTheScreen()
  })

  test('is not uploaded to another account', async () => {
    const app = await captureRefused(expiry)
    app.server.on('GET /me', createMe({ id: 'user-2' }))

    submitSignIn()
    await screen.findByText('Family')
    await app.navigate('Tabs', { screen: 'ScanTab' })

    await screen.findByText('Snap a letter or flyer')
    expect(getSentKeys(app)).toHaveLength(1)
    expect(app.services.captureStorage.files.size).toBe(1)
  })
})

describe('a refused capture', () => {
  test('keeps its reason across a restart, and is not sent again', async () => {
    const app = await captureRefused()

    await app.relaunch()
    await app.navigate('Tabs', { screen: 'ScanTab' })

    expect(await screen.findByText(HOLD_REASON)).toBeOnTheScreen()
    expect(getSentKeys(app)).toHaveLength(1)
  })

  test('waits for the user when the hourly limit is reached', async () => {
    await captureRefused(createErrorResponse(429, { code: 'too_many_requests' }))

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen()
  })

  test('can be sent to another calendar', async () => {
    const app = await captureRefused()

    await pressButton('Other calendar')
    await app.chooseDialogButton('School')

    await screen.findByText('Winter Fair')
    expect(app.services.uploader.requests[1]?.fields.calendarId).toBe('calendar-2')
  })

  test('can be discarded', async () => {
    const app = await captureRefused()

    await pressButton(/^Discard scan/)
    await app.chooseDialogButton('Discard')

    expect(screen.queryByText('Not sent yet')).not.toBeOnTheScreen()
    expect(app.services.captureStorage.files.size).toBe(0)
  })

  test('does not hold up the next one', async () => {
    await captureRefused()

    await pressButton('Photo library')

    expect(await screen.findByText('Added to Family')).toBeOnTheScreen()
  })

  test('leads to Upgrade once Plus has lapsed', async () => {
    const app = await captureOffline()
    app.server
      .on('GET /me', createFreeMe())
      .on('POST /scan', createErrorResponse(402, { code: 'plus_required' }))
    await app.setConnected(true)

    await pressButton('Upgrade to send')

    expect(app.getCurrentRoute()?.name).toBe('Upgrade')
  })
})

describe('while a scan waits behind another upload', () => {
  const queueSecondScan = async () => {
    const app = createScanApp()
    const firstReply = createDeferred<Response>()
    const replies = [firstReply.promise]
    app.services.uploader.respond = () => replies.shift() ?? createDeferred<Response>().promise
    await openScan(app)
    await scanWithCamera()
    await pressButton('Continue in background')
    await pressButton('Photo library')
    await screen.findByText('Uploading…')
    return { app, firstReply }
  }

  test("that upload's refusal is reported", async () => {
    const { firstReply } = await queueSecondScan()

    firstReply.resolve(holdRefusal.clone())

    expect(await screen.findByText(/A scan wasn’t added/)).toBeOnTheScreen()
  })

  test('losing the connection lists both as not sent', async () => {
    const { app, firstReply } = await queueSecondScan()

    await app.setConnected(false)
    firstReply.resolve(new Response(null, { status: 502 }))

    expect(await screen.findAllByText(/It will be sent when you’re back online/)).toHaveLength(2)
  })
})
