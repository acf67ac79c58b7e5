import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import {
  createCalendar,
  createDeferred,
  createErrorResponse,
  createEventFields,
  createFreeMe,
  createOutcome,
  createReview,
  createReviewDetail,
  createReviewPage,
  createScanResult,
  createSourceItemDetail,
  pressButton,
  returnToForeground,
} from '@/testing'
import { createScanApp, openScan } from '@/testing/scanSteps'
import { createLocalFile } from '../../../dev/fakes/files'

const HOLD_REASON = 'On hold: Free includes one calendar.'
const CAMERA_DENIED_MESSAGE = 'Camera access is off — enable in Settings'
const MEGABYTE = 1024 * 1024

const school = createCalendar({ id: 'calendar-2', name: 'School', isDefault: false })
const heldSchool = createCalendar({
  ...school,
  status: 'on_hold',
  holdReason: HOLD_REASON,
  readOnlyReason: HOLD_REASON,
  canEdit: false,
})
const heldOutcome = createOutcome({
  id: 'outcome-2',
  kind: 'review',
  message: 'Waiting in Review',
  fields: createEventFields({ title: 'Book swap' }),
  eventId: null,
  reviewId: 'review-1',
})

const chooseTarget = async (name: RegExp) => {
  await pressButton(/^Add to/)
  fireEvent.press(await screen.findByRole('radio', { name }))
}

describe('the target calendar', () => {
  test('is the default calendar at first', async () => {
    const app = createScanApp({ calendars: [school, createCalendar()] })
    await openScan(app)

    await pressButton('Photo library')

    await screen.findByText('Added to Family')
    expect(app.services.uploader.requests[0]?.fields).toEqual({
      calendarId: 'calendar-1',
      kind: 'photo',
    })
  })

  test('can be changed', async () => {
    const app = createScanApp({ calendars: [createCalendar(), school] })
    await openScan(app)

    await chooseTarget(/School/)
    await pressButton('Photo library')

    await screen.findByText('Winter Fair')
    expect(app.services.uploader.requests[0]?.fields.calendarId).toBe('calendar-2')
  })

  test('is refused with its reason while it is on hold', async () => {
    await openScan(createScanApp({ calendars: [createCalendar(), heldSchool] }))

    await chooseTarget(/School/)

    expect(screen.getByText(`Can't scan into School. ${HOLD_REASON}`)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Camera' })).toBeDisabled()
  })

  test('gives a lapsed user the hold reason too', async () => {
    await openScan(createScanApp({ me: createFreeMe(), calendars: [createCalendar(), heldSchool] }))

    await chooseTarget(/School/)

    expect(screen.getByText(`Can't scan into School. ${HOLD_REASON}`)).toBeOnTheScreen()
  })
})

describe('starting a scan', () => {
  test('leads a Free user to Upgrade', async () => {
    const app = createScanApp({ me: createFreeMe() })
    await openScan(app)

    await pressButton('Upgrade to Plus')

    expect(app.getCurrentRoute()).toMatchObject({ name: 'Upgrade', params: { reason: 'scan' } })
  })

  test('explains a denied camera permission', async () => {
    const app = createScanApp()
    app.services.camera.showPrompt = async () => false
    await openScan(app)

    await pressButton('Camera')

    expect(await screen.findByText(CAMERA_DENIED_MESSAGE)).toBeOnTheScreen()
  })

  test('still works from the library without camera permission', async () => {
    const app = createScanApp()
    app.services.camera.permission = 'denied'
    await openScan(app)

    await pressButton('Photo library')

    expect(await screen.findByText('Added to Family')).toBeOnTheScreen()
  })

  test('offers the camera again once Settings has granted it', async () => {
    const app = createScanApp()
    app.services.camera.permission = 'denied'
    await openScan(app)
    await screen.findByText(CAMERA_DENIED_MESSAGE)

    app.services.camera.permission = 'granted'
    await returnToForeground()

    expect(screen.getByRole('button', { name: 'Camera' })).toBeEnabled()
  })

  test('disables the pickers offline, but not the camera', async () => {
    const app = createScanApp()
    await openScan(app)

    await app.setConnected(false)

    expect(screen.getByRole('button', { name: "Photo library, You're offline" })).toBeDisabled()
    expect(screen.getByRole('button', { name: "PDF or screenshot, You're offline" })).toBeDisabled()
    expect(screen.getByRole('button', { name: 'Camera' })).toBeEnabled()
  })

  test('sends nothing when the picker is cancelled', async () => {
    const app = createScanApp()
    app.services.filePicker.photo = null
    await openScan(app)

    await pressButton('Photo library')

    expect(app.services.uploader.requests).toEqual([])
  })

  test.each([
    ['application/pdf', 'pdf'],
    ['image/png', 'screenshot'],
  ])('sends a document of type %s as kind %s', async (mimeType, kind) => {
    const app = createScanApp()
    app.services.filePicker.document = createLocalFile({ mimeType })
    await openScan(app)

    await pressButton('PDF or screenshot')

    await screen.findByText('Added to Family')
    expect(app.services.uploader.requests[0]?.fields.kind).toBe(kind)
  })
})

describe('a bad file', () => {
  test.each([
    ['image/jpeg', 15, 'Images can be up to 15 MB.'],
    ['application/pdf', 20, 'PDFs can be up to 20 MB.'],
  ])('of type %s over %d MB is refused before any upload', async (mimeType, megabytes, cause) => {
    const app = createScanApp()
    const byteCount = megabytes * MEGABYTE + 1
    app.services.filePicker.document = createLocalFile({ mimeType, byteCount })
    await openScan(app)

    await pressButton('PDF or screenshot')

    expect(screen.getByText(`Unsupported or too large file. ${cause}`)).toBeOnTheScreen()
    expect(app.services.uploader.requests).toEqual([])
  })

  test("shows the server's refusal and is not kept", async () => {
    const message = 'Unsupported or too large file. It has more than 10 pages.'
    const app = createScanApp()
    app.server.on('POST /scan', createErrorResponse(413, { code: 'file_too_large', message }))
    await openScan(app)

    await pressButton('PDF or screenshot')

    expect(await screen.findByText(message)).toBeOnTheScreen()
    expect(app.services.captureStorage.files.size).toBe(0)
  })

  test('that the picker cannot open is reported', async () => {
    const app = createScanApp()
    app.services.filePicker.pickPhoto = () => Promise.reject(new Error('unreadable'))
    await openScan(app)

    await pressButton('Photo library')

    expect(screen.getByText(/That file couldn't be opened/)).toBeOnTheScreen()
  })
})

describe('a running scan', () => {
  const startUpload = async () => {
    const app = createScanApp()
    const response = createDeferred<Response>()
    app.services.uploader.respond = () => response.promise
    await openScan(app)
    await pressButton('Photo library')
    await screen.findByText('Uploading…')
    const reportProgress = (fraction: number) =>
      act(() => app.services.uploader.requests[0]?.onProgress?.(fraction))
    const finish = () => response.resolve(new Response(JSON.stringify(createScanResult())))
    return { reportProgress, finish }
  }

  test('shows its upload progress', async () => {
    const { reportProgress } = await startUpload()

    reportProgress(0.4)

    expect(screen.getByLabelText('Upload progress')).toHaveAccessibilityValue({ now: 40 })
  })

  test('shows that it is being read once it is fully sent', async () => {
    const { reportProgress } = await startUpload()

    reportProgress(1)

    expect(screen.getByText('Reading…')).toBeOnTheScreen()
  })

  test('still offers Undo after it was sent to the background', async () => {
    const { finish } = await startUpload()
    await pressButton('Continue in background')

    finish()

    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen()
  })

  test('is polled until the server has read it', async () => {
    const app = createScanApp()
    const replies = [createSourceItemDetail({ status: 'processing', outcomes: [] })]
    app.server
      .on('POST /scan', createScanResult({ status: 'processing' }))
      .on('GET /source-items/{source_item_id}', () => replies.shift() ?? createSourceItemDetail())
    await openScan(app)

    await pressButton('Photo library')

    expect(await screen.findByText('Added to Family')).toBeOnTheScreen()
  })
})

describe('the result', () => {
  const scanItem = async (item = createSourceItemDetail()) => {
    const app = createScanApp()
    app.server
      .on('GET /source-items/{source_item_id}', item)
      .on('GET /reviews', createReviewPage([createReview()]))
      .on('GET /reviews/{review_id}', createReviewDetail())
    await openScan(app)
    await pressButton('Photo library')
    return app
  }

  test('shows the added event with its location', async () => {
    await scanItem()

    expect(await screen.findByText('Oakfield Village Hall')).toBeOnTheScreen()
  })

  test('is removed by Undo', async () => {
    const app = await scanItem()

    await pressButton('Undo')

    expect(await screen.findByText(/^Undone\. /)).toBeOnTheScreen()
    expect(screen.queryByText('Winter Fair')).not.toBeOnTheScreen()
    expect(app.server.getRequests('POST /source-items/{source_item_id}/undo')).toHaveLength(1)
  })

  test('stays when Undo fails', async () => {
    const app = await scanItem()
    app.server.on('POST /source-items/{source_item_id}/undo', createErrorResponse(500))

    await pressButton('Undo')

    await screen.findByText('Request failed')
    expect(screen.getByText('Winter Fair')).toBeOnTheScreen()
  })

  test('opens Review Detail when its one event is held', async () => {
    const app = await scanItem(createSourceItemDetail({ outcomes: [heldOutcome] }))

    await waitFor(() =>
      expect(app.getCurrentRoute()).toMatchObject({
        name: 'ReviewDetail',
        params: { reviewId: 'review-1' },
      }),
    )
  })

  test('tells added events from those that wait', async () => {
    await scanItem(createSourceItemDetail({ outcomes: [heldOutcome, createOutcome()] }))

    await screen.findByText('Added to Family: 1 event, 1 more in Review')
    expect(screen.getByRole('heading', { name: 'Added to Family' })).toBeOnTheScreen()
    expect(screen.getByRole('heading', { name: 'Waiting in Review' })).toBeOnTheScreen()
  })

  test('names a duplicate and offers no Undo', async () => {
    const duplicate = createOutcome({ kind: 'duplicate', message: 'Already in Family' })
    await scanItem(createSourceItemDetail({ outcomes: [duplicate] }))

    await screen.findByText('Already in Family')
    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen()
  })

  test('without a date leads to the editor', async () => {
    const app = await scanItem(
      createSourceItemDetail({ status: 'failed', error: 'No date found', outcomes: [] }),
    )
    await screen.findByText('No date found.')

    await pressButton('Add manually')

    expect(app.getCurrentRoute()).toMatchObject({
      name: 'EventEditor',
      params: { sourceItemId: 'source-1' },
    })
  })
})
