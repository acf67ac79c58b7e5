import { useAction } from '@/api/useAction'
import { useResource } from '@/api/useResource'
import { useServices } from '@/services'

/** The permission is read again on each return to the foreground, such as from system settings. */
export const useCameraPermission = (onGranted: () => void) => {
  const { camera } = useServices()
  const permission = useResource({
    key: ['cameraPermission'],
    load: () => camera.getPermission(),
    isPersisted: false,
  })
  const request = useAction({
    perform: () => camera.requestPermission(),
    invalidates: ['cameraPermission'],
    isAllowedOffline: true,
    onSuccess: status => status === 'granted' && onGranted(),
  })
  return { isDenied: permission.data === 'denied', requestPermission: request.run }
}
