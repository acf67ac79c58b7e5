import { keepLocalCopy, pick } from '@react-native-documents/picker'
import { launchImageLibrary } from 'react-native-image-picker'

import { filePicker } from './filePicker'

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }))
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  types: { pdf: 'application/pdf', images: 'image/*' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}))

describe('pickPhoto', () => {
  test('gives the chosen photo with a registered MIME type', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({
      assets: [{ uri: 'file:///tmp/a.jpg', fileName: 'a.jpg', type: 'image/jpg', fileSize: 9 }],
    })

    expect(await filePicker.pickPhoto()).toEqual({
      uri: 'file:///tmp/a.jpg',
      name: 'a.jpg',
      mimeType: 'image/jpeg',
      byteCount: 9,
    })
  })

  test('gives null when cancelled', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true })

    expect(await filePicker.pickPhoto()).toBeNull()
  })

  test('rejects when the library reports an error', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'permission' })

    await expect(filePicker.pickPhoto()).rejects.toThrow('errorCode=permission')
  })
})

describe('pickDocument', () => {
  const sourceUri = 'content://documents/42'

  beforeEach(() => {
    const document = { uri: sourceUri, name: 'Trip.pdf', type: 'application/pdf', size: 9 }
    jest.mocked(pick as jest.Mock).mockResolvedValue([document])
  })

  test('gives a local copy in place of the content URI', async () => {
    const localUri = 'file:///caches/Trip.pdf'
    jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'success', sourceUri, localUri }])

    expect(await filePicker.pickDocument()).toEqual({
      uri: localUri,
      name: 'Trip.pdf',
      mimeType: 'application/pdf',
      byteCount: 9,
    })
  })

  test('rejects when the document cannot be copied', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{ status: 'error', sourceUri, copyError: 'Disk full' }])

    await expect(filePicker.pickDocument()).rejects.toThrow('Disk full')
  })

  test('gives null when cancelled', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' })

    expect(await filePicker.pickDocument()).toBeNull()
  })

  test('rejects with any other error of the picker', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'NULL_PRESENTER' })

    await expect(filePicker.pickDocument()).rejects.toEqual({ code: 'NULL_PRESENTER' })
  })
})
