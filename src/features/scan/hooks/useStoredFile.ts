import { useEffect, useState } from 'react'
import { type LocalFile, useServices } from '@/services'

/** A file in `CaptureStorage`. Null while it is looked up, and if it cannot be read. */
export const useStoredFile = (storedName: string | undefined): LocalFile | null => {
  const { captureStorage } = useServices()
  const [file, setFile] = useState<LocalFile | null>(null)
  useEffect(() => {
    if (storedName) {
      captureStorage.getFile(storedName).then(setFile, () => setFile(null))
    }
  }, [captureStorage, storedName])
  return file
}
