import { useState } from 'react'
import { useOnForeground } from '@/hooks/useOnForeground'
import { type PermissionStatus, useServices } from '@/services'

/** `permission` is read again on each return to the foreground, such as from the Settings app. */
export const useCameraPermission = () => {
  const { camera } = useServices()
  const [permission, setPermission] = useState<PermissionStatus | null>(null)

  useOnForeground(() => camera.getPermission().then(setPermission))

  const requestPermission = async () => {
    const status = await camera.requestPermission()
    setPermission(status)
    return status
  }
  return { permission, requestPermission }
}
