import { CachesDirectoryPath, downloadFile, mkdir } from '@dr.pogodin/react-native-fs'

import { crypto } from '../../crypto'
import type { ImageLoader, RequestHeaders } from '../../types'
import { deletePath } from './deletePath'
import { toFileUri } from './fileUri'

// react-native-share can hand other Android apps only files under the caches directory.
const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/downloads`
const READ_TIMEOUT_MS = 60_000

export const downloadToCache = async (url: string, headers: RequestHeaders, fileName: string) => {
  const directory = `${DOWNLOAD_DIRECTORY}/${crypto.createRandomString()}`
  const toFile = `${directory}/${fileName}`
  const release = () => {
    deletePath(directory).catch(console.warn)
  }

  await mkdir(directory)
  try {
    const { promise } = downloadFile({
      fromUrl: url,
      toFile,
      headers,
      readTimeout: READ_TIMEOUT_MS,
    })
    const { statusCode } = await promise
    if (statusCode < 200 || statusCode > 299) {
      throw new Error(`GET ${url} failed with status=${statusCode}`)
    }
  } catch (error) {
    release()
    throw error
  }
  return { uri: toFileUri(toFile), release }
}

/** Removes what earlier runs left: shared exports, and images that were on screen at exit. */
export const clearDownloads = () => deletePath(DOWNLOAD_DIRECTORY)

/** Uses files because `<Image>`'s own cache would keep private originals after signing out. */
export const imageLoader: ImageLoader = {
  loadImage: (url, headers) => downloadToCache(url, headers, 'image.jpg'),
}
