import { useAction } from '@/api/useAction'
import { useResource } from '@/api/useResource'
import { useResourceCache } from '@/api/useResourceCache'
import { useServices } from '@/services'

const PERMISSION_KEY = ['notificationPermission'] as const

/** The system's permission. It is read again in the foreground, after a visit to system settings. */
export const useNotificationPermission = () => {
  const { push } = useServices()
  const { setData } = useResourceCache()
  const { data: permission } = useResource({
    key: PERMISSION_KEY,
    load: () => push.getPermission(),
    isPersisted: false,
  })
  const request = useAction({
    perform: () => push.requestPermission(),
    onSuccess: status => setData(PERMISSION_KEY, status),
    isAllowedOffline: true,
  })
  return { permission, requestPermission: request.run }
}
