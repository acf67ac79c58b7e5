import { copyFile, exists, unlink } from '@dr.pogodin/react-native-fs'

import { createLocalFile } from '../../../../dev/fakes'
import { captureStorage } from './captureStorage'

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/App Data/Documents',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  stat: async () => ({ size: 1234 }),
  unlink: jest.fn(),
}))

beforeEach(() => jest.resetAllMocks())

test('the stored name has no directory and keeps the type', async () => {
  const storedName = await captureStorage.saveFile(createLocalFile({ mimeType: 'application/pdf' }))

  expect(storedName).toMatch(/^[\w-]+\.pdf$/)
})

test('a percent-encoded URI is copied from its decoded path', async () => {
  const file = createLocalFile({ uri: 'file:///tmp/School%20trip%20100%25.jpg' })

  const storedName = await captureStorage.saveFile(file)

  expect(copyFile).toHaveBeenCalledWith(
    '/tmp/School trip 100%.jpg',
    `/App Data/Documents/captures/${storedName}`,
  )
})

test('a stored file has an encoded URI in the current documents directory', async () => {
  jest.mocked(exists).mockResolvedValue(true)

  expect(await captureStorage.getFile('abc.jpg')).toEqual({
    uri: 'file:///App%20Data/Documents/captures/abc.jpg',
    name: 'abc.jpg',
    mimeType: 'image/jpeg',
    byteCount: 1234,
  })
})

test('a missing file reads as null', async () => {
  jest.mocked(exists).mockResolvedValue(false)

  expect(await captureStorage.getFile('abc.jpg')).toBeNull()
})

test('deleting a missing file does nothing', async () => {
  jest.mocked(exists).mockResolvedValue(false)

  await captureStorage.deleteFile('abc.jpg')

  expect(unlink).not.toHaveBeenCalled()
})
