import { copyFile, DocumentDirectoryPath, exists, mkdir, stat } from '@dr.pogodin/react-native-fs'

import { crypto } from '../../crypto'
import type { CaptureStorage } from '../../types'
import { deletePath } from './deletePath'
import { toFilePath, toFileUri } from './fileUri'

const CAPTURE_DIRECTORY = `${DocumentDirectoryPath}/captures`

// The stored name's extension records the type. The server detects it again from the content.
const FILE_TYPES = [
  { extension: '.jpg', mimeType: 'image/jpeg' },
  { extension: '.png', mimeType: 'image/png' },
  { extension: '.heic', mimeType: 'image/heic' },
  { extension: '.pdf', mimeType: 'application/pdf' },
]

const getPath = (storedName: string) => `${CAPTURE_DIRECTORY}/${storedName}`

export const captureStorage: CaptureStorage = {
  async saveFile(file) {
    const fileType = FILE_TYPES.find(({ mimeType }) => mimeType === file.mimeType)
    const storedName = crypto.createRandomString() + (fileType?.extension ?? '')
    await mkdir(CAPTURE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true })
    await copyFile(toFilePath(file.uri), getPath(storedName))
    return storedName
  },

  async getFile(storedName) {
    const path = getPath(storedName)
    if (!(await exists(path))) {
      return null
    }
    const fileType = FILE_TYPES.find(({ extension }) => storedName.endsWith(extension))
    return {
      uri: toFileUri(path),
      name: storedName,
      mimeType: fileType?.mimeType ?? 'application/octet-stream',
      byteCount: (await stat(path)).size,
    }
  },

  deleteFile: storedName => deletePath(getPath(storedName)),
}
