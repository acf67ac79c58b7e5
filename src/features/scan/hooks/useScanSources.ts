import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { type LocalFile, useServices } from '@/services'
import { useAppContext } from '@/store/AppContext'
import type { QueuedCapture } from '@/store/captureQueueStore'
import { getFileSizeError, isPdf } from '../utils/validateFile'
import { useCameraPermission } from './useCameraPermission'
import { useCaptureActions } from './useCaptureActions'

type Picker = 'photo' | 'document'

const getPickedKind = (picker: Picker, file: LocalFile): QueuedCapture['pickedKind'] => {
  if (picker === 'photo') {
    return 'photo'
  }
  return isPdf(file) ? 'pdf' : 'screenshot'
}

/** The three ways to start a scan into `calendarId`. */
export const useScanSources = (calendarId: string | null) => {
  const { captureStorage, crypto, filePicker } = useServices()
  const { scanStore } = useAppContext()
  const navigation = useNavigation()
  const cameraPermission = useCameraPermission(() => navigation.navigate('Camera', { calendarId }))
  const { submitCapture } = useCaptureActions()
  const [openPicker, setOpenPicker] = useState<Picker | null>(null)

  const submitFile = async (picker: Picker, file: LocalFile) => {
    const fileError = getFileSizeError(file)
    if (fileError) {
      scanStore.setState({ fileError })
      return
    }
    const capture = {
      idempotencyKey: crypto.createRandomString(),
      storedNames: [await captureStorage.saveFile(file)],
      calendarId,
      capturedAt: new Date().toISOString(),
      pickedKind: getPickedKind(picker, file),
    }
    submitCapture(capture, file)
  }

  const pickFile = async (picker: Picker) => {
    setOpenPicker(picker)
    scanStore.setState({ fileError: null })
    try {
      const file = await (picker === 'photo' ? filePicker.pickPhoto() : filePicker.pickDocument())
      if (file) {
        await submitFile(picker, file)
      }
    } catch {
      scanStore.setState({ fileError: 'That file couldn’t be opened. Try another one.' })
    } finally {
      setOpenPicker(null)
    }
  }

  return {
    isCameraDenied: cameraPermission.isDenied,
    openPicker,
    openCamera: () => {
      scanStore.setState({ fileError: null })
      cameraPermission.requestPermission()
    },
    pickPhoto: () => pickFile('photo'),
    pickDocument: () => pickFile('document'),
  }
}
