import { fireEvent, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { Camera as CameraView, VisionCamera } from 'react-native-vision-camera'

import type { ViewfinderHandle } from '../types'
import { camera } from './camera'

const mockDevice = { hasTorch: true }

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { cameraPermissionStatus: 'not-determined', requestCameraPermission: jest.fn() },
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/tmp/new photo.jpg' }) }),
  Camera: ({ ref }: { ref: { current: object } }) => {
    ref.current = { controller: { device: mockDevice } }
    return null
  },
}))

const getCameraView = () => screen.UNSAFE_getByType(CameraView)

beforeEach(() => {
  mockDevice.hasTorch = true
})

test.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('the system status "%s" reads as "%s"', async (cameraPermissionStatus, expected) => {
  Object.assign(VisionCamera, { cameraPermissionStatus })

  expect(await camera.getPermission()).toBe(expected)
})

test('a refused prompt is a denial even when Android would prompt again', async () => {
  Object.assign(VisionCamera, { cameraPermissionStatus: 'not-determined' })
  jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(false)

  expect(await camera.requestPermission()).toBe('denied')
})

test('a capture has a file URI', async () => {
  const ref = createRef<ViewfinderHandle>()
  render(<camera.Viewfinder ref={ref} isActive isTorchOn={false} />)

  expect(await ref.current?.capture()).toMatchObject({ uri: 'file:///tmp/new%20photo.jpg' })
})

test('the torch is set only once the camera has started', () => {
  render(<camera.Viewfinder isActive isTorchOn />)
  expect(getCameraView().props.torchMode).toBeUndefined()

  fireEvent(getCameraView(), 'started')

  expect(getCameraView().props.torchMode).toBe('on')
})

test('a camera with no torch reports that and is given no torch mode', () => {
  mockDevice.hasTorch = false
  const onReady = jest.fn()
  render(<camera.Viewfinder isActive isTorchOn onReady={onReady} />)

  fireEvent(getCameraView(), 'started')

  expect(onReady).toHaveBeenCalledWith({ hasTorch: false })
  expect(getCameraView().props.torchMode).toBeUndefined()
})
