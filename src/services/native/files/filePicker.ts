import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker'
import { launchImageLibrary } from 'react-native-image-picker'

import type { FilePicker } from '../../types'

const pickPhoto: FilePicker['pickPhoto'] = async () => {
  const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary({
    mediaType: 'photo',
    // Keeps HEIC, which the server reads. As a JPEG, a 48 MP photo can exceed the size limit.
    assetRepresentationMode: 'current',
  })
  if (didCancel) {
    return null
  }
  const asset = assets?.[0]
  if (!asset?.uri) {
    throw new Error(`The photo picker failed: errorCode=${errorCode}, errorMessage=${errorMessage}`)
  }
  return {
    uri: asset.uri,
    name: asset.fileName ?? 'photo.jpg',
    // iOS reports the unregistered type image/jpg.
    mimeType: !asset.type || asset.type === 'image/jpg' ? 'image/jpeg' : asset.type,
    byteCount: asset.fileSize ?? null,
  }
}

const showDocumentPicker = async () => {
  try {
    const [document] = await pick({ type: [types.pdf, types.images] })
    return document
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null
    }
    throw error
  }
}

const pickDocument: FilePicker['pickDocument'] = async () => {
  const document = await showDocumentPicker()
  if (!document) {
    return null
  }
  // The picker's URI is short-lived, and on Android may name a file that is still in the cloud.
  const name = document.name ?? 'document'
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: name.replace(/\//g, '_') }],
    destination: 'cachesDirectory',
  })
  if (copy.status === 'error') {
    throw new Error(`Copying the document name=${name} failed: ${copy.copyError}`)
  }
  return {
    uri: copy.localUri,
    name,
    mimeType: document.type ?? 'application/octet-stream',
    byteCount: document.size,
  }
}

export const filePicker: FilePicker = { pickPhoto, pickDocument }
