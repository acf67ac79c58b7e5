import { fireEvent, screen } from '@testing-library/react-native'
import {
  createCalendar,
  createErrorResponse,
  createFreeMe,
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

    expect(screen.getByText(`Can’t scan into School. ${HOLD_REASON}`)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Camera' })).toBeDisabled()
  })

  test('gives a lapsed user the hold reason too', async () => {
    await openScan(createScanApp({ me: createFreeMe(), calendars: [createCalendar(), heldSchool] }))

    await chooseTarget(/School/)

    expect(screen.getByText(`Can’t scan into School. ${HOLD_REASON}`)).toBeOnTheScreen()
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

  test('reports a permission request that fails', async () => {
    const app = createScanApp()
    app.services.camera.showPrompt = () => Promise.reject(new Error('no activity'))
    await openScan(app)

    await pressButton('Camera')

    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen()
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

    expect(await screen.findByRole('button', { name: 'Camera' })).toBeEnabled()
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

    expect(screen.getByText(/That file couldn’t be opened/)).toBeOnTheScreen()
  })
})
