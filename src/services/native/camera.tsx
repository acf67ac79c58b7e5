import { useImperativeHandle, useRef, useState } from 'react'
import {
  Camera as CameraView,
  type CameraRef,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera'

import type { Camera, PermissionStatus, ViewfinderProps } from '../types'
import { toFileUri } from './files/fileUri'

const PERMISSION_STATUSES: Record<typeof VisionCamera.cameraPermissionStatus, PermissionStatus> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
}

const Viewfinder = ({ ref, isActive, isTorchOn, onReady, onError, style }: ViewfinderProps) => {
  const cameraRef = useRef<CameraRef>(null)
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' })
  // Setting a torch mode is an error unless the session is running and the camera has a torch.
  const [canSetTorch, setCanSetTorch] = useState(false)
  const torchMode = isTorchOn ? 'on' : 'off'

  useImperativeHandle(ref, () => ({
    async capture() {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {})
      return {
        uri: toFileUri(filePath),
        name: 'capture.jpg',
        mimeType: 'image/jpeg',
        byteCount: null,
      }
    },
  }))

  const handleStarted = () => {
    const hasTorch = cameraRef.current?.controller?.device.hasTorch ?? false
    setCanSetTorch(hasTorch)
    onReady?.({ hasTorch })
  }

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={isActive && canSetTorch ? torchMode : undefined}
      // The accelerometer's orientation is arbitrary when the phone is held flat above a letter.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onStopped={() => setCanSetTorch(false)}
      onError={onError}
    />
  )
}

export const camera: Camera = {
  getPermission: async () => PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
  Viewfinder,
}
