import { screen } from '@testing-library/react-native'
import { pressButton, setAppState, type TestApp } from '@/testing'
import { createScanApp, openScan } from '@/testing/scanSteps'

const openCamera = async (app = createScanApp()) => {
  await openScan(app)
  await pressButton('Camera')
  await screen.findByRole('button', { name: 'Take photo' })
  return app
}

const getUploadedFileNames = async (app: TestApp) => {
  await screen.findByText('Added to Family')
  return app.services.uploader.requests.map(({ files }) => files.map(({ name }) => name))
}

test('the torch can be turned on', async () => {
  const app = await openCamera()

  await pressButton('Turn torch on')

  expect(app.services.camera.isTorchOn).toBe(true)
})

test('the camera stops in the background', async () => {
  const app = await openCamera()

  await setAppState('background')

  expect(app.services.camera.isActive).toBe(false)
})

test('the camera stops while another screen covers it', async () => {
  const app = await openCamera()

  await app.navigate('Upgrade')

  expect(app.services.camera.isActive).toBe(false)
})

test('a photo is not uploaded before the user confirms it', async () => {
  const app = await openCamera()

  await pressButton('Take photo')

  await screen.findByRole('button', { name: 'Use photo' })
  expect(app.services.uploader.requests).toEqual([])
})

test('a retake replaces the photo', async () => {
  const app = await openCamera()
  await pressButton('Take photo')

  await pressButton('Retake')
  await pressButton('Take photo')
  await pressButton('Use photo')

  expect(await getUploadedFileNames(app)).toEqual([['capture-2.jpg']])
  expect(app.services.captureStorage.files.size).toBe(0)
})

test('several pages are uploaded as one item, in order', async () => {
  const app = await openCamera()
  await pressButton('Take photo')

  await pressButton('Add a page')
  await pressButton('Take photo')
  await pressButton('Use 2 pages')

  expect(await getUploadedFileNames(app)).toEqual([['capture-1.jpg', 'capture-2.jpg']])
})

test('cancelling a further page keeps the first', async () => {
  const app = await openCamera()
  await pressButton('Take photo')
  await pressButton('Add a page')

  await pressButton('Cancel')
  await pressButton('Use photo')

  expect(await getUploadedFileNames(app)).toEqual([['capture-1.jpg']])
})

test('closing deletes the photo once the user agrees', async () => {
  const app = await openCamera()
  await pressButton('Take photo')

  await pressButton('Close camera')
  await app.chooseDialogButton('Discard')

  expect(app.getCurrentRoute()?.name).toBe('Scan')
  expect(app.services.captureStorage.files.size).toBe(0)
})

test('an unconfirmed photo can be sent after a restart', async () => {
  const app = await openCamera()
  await pressButton('Take photo')

  await app.relaunch()
  await app.navigate('Tabs', { screen: 'ScanTab' })
  await pressButton('Send')

  expect(await getUploadedFileNames(app)).toEqual([['capture-1.jpg']])
})

test('a photo that cannot be stored is reported', async () => {
  const app = await openCamera()
  app.services.captureStorage.saveFile = () => Promise.reject(new Error('ENOSPC'))

  await pressButton('Take photo')

  expect(screen.getByText('That photo couldn’t be saved. Try again.')).toBeOnTheScreen()
})

test('a device without a camera is pointed to the library', async () => {
  const app = createScanApp()
  app.services.camera.error = new Error('No camera')

  await openCamera(app)

  expect(screen.getByText(/use your photo library/)).toBeOnTheScreen()
})
