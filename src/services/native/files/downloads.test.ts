import { downloadFile, unlink } from '@dr.pogodin/react-native-fs'
import { waitFor } from '@testing-library/react-native'
import Share from 'react-native-share'

import { imageLoader } from './downloads'
import { shareSheet } from './shareSheet'

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  downloadFile: jest.fn(),
  exists: async () => true,
  mkdir: jest.fn(),
  unlink: jest.fn(),
}))
jest.mock('react-native-share', () => ({ open: jest.fn() }))

const url = 'https://calendar.example.com/private'
const headers = { Authorization: 'Bearer token' }
const exportRequest = { url, headers, fileName: 'My data.zip', mimeType: 'application/zip' }

const respondWith = (statusCode: number) =>
  jest.mocked(downloadFile).mockReturnValue({
    jobId: 1,
    promise: Promise.resolve({ jobId: 1, statusCode, bytesWritten: 10 }),
  })

beforeEach(() => jest.resetAllMocks())

test('an image is downloaded with its headers to the file that is displayed', async () => {
  respondWith(200)

  const { uri } = await imageLoader.loadImage(url, headers)

  expect(downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({ fromUrl: url, headers, toFile: uri.replace('file://', '') }),
  )
})

test('releasing an image deletes its directory', async () => {
  respondWith(200)
  const { uri, release } = await imageLoader.loadImage(url, headers)

  release()

  await waitFor(() => expect(unlink).toHaveBeenCalled())
  expect(uri).toBe(`file://${jest.mocked(unlink).mock.lastCall?.[0]}/image.jpg`)
})

test('a refused download rejects and leaves no file', async () => {
  respondWith(401)

  await expect(imageLoader.loadImage(url, headers)).rejects.toThrow('status=401')

  await waitFor(() => expect(unlink).toHaveBeenCalled())
})

test('an export is shared as a file with its own name', async () => {
  respondWith(200)

  await shareSheet.shareDownload(exportRequest)

  expect(Share.open).toHaveBeenCalledWith({
    url: expect.stringMatching(/^file:\/\/\/caches\/.*\/My%20data\.zip$/),
    type: 'application/zip',
    failOnCancel: false,
  })
})

test('an error response is not shared as the export', async () => {
  respondWith(500)

  await expect(shareSheet.shareDownload(exportRequest)).rejects.toThrow('status=500')

  expect(Share.open).not.toHaveBeenCalled()
})

test('dismissing the sheet for a text is not an error', async () => {
  await shareSheet.shareText('A link')

  expect(Share.open).toHaveBeenCalledWith({ message: 'A link', failOnCancel: false })
})
