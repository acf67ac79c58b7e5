import { useEffect, useState } from 'react'
import { type LoadedImage, useServices } from '@/services'
import { useApiClient, useIsOnline } from '@/store/AppContext'

/** Downloads an image from the API. A failed download is repeated when the connection returns. */
export const useAuthenticatedImage = (path: string) => {
  const { apiBaseUrl, imageLoader } = useServices()
  const { authHeaders } = useApiClient()
  const isOnline = useIsOnline()
  const [uri, setUri] = useState<string | null>(null)
  const [hasFailed, setHasFailed] = useState(false)

  useEffect(() => setHasFailed(false), [isOnline, path])

  useEffect(() => {
    if (hasFailed) {
      return
    }
    let isCurrent = true
    let loadedImage: LoadedImage | undefined
    imageLoader.loadImage(`${apiBaseUrl}${path}`, authHeaders).then(
      image => {
        loadedImage = image
        if (isCurrent) {
          setUri(image.uri)
        } else {
          image.release()
        }
      },
      () => isCurrent && setHasFailed(true),
    )
    return () => {
      isCurrent = false
      setUri(null)
      loadedImage?.release()
    }
  }, [apiBaseUrl, authHeaders, hasFailed, imageLoader, path])

  return { uri, hasFailed, retry: () => setHasFailed(false) }
}
