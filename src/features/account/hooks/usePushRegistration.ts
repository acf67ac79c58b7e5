import { useRef } from 'react'
import { Platform } from 'react-native'
import { useOnForeground } from '@/hooks/useOnForeground'
import { useServices } from '@/services'
import { useApiClient, useIsOnline } from '@/store/AppContext'
import { useNotificationPermission } from './useNotificationPermission'

/** Saves the device's push token with the session once permission is granted. It never prompts. */
export const usePushRegistration = () => {
  const { push } = useServices()
  const { api } = useApiClient()
  const { permission } = useNotificationPermission()
  const isOnline = useIsOnline()
  const savedToken = useRef<string>(null)

  const registerDevice = async () => {
    const token = await push.register()
    if (token !== savedToken.current) {
      const platform = Platform.OS === 'android' ? 'android' : 'ios'
      await api.PUT('/me/push-token', { body: { token, platform } })
      savedToken.current = token
    }
  }

  // A failure is tried again on the next return to the foreground or reconnection.
  useOnForeground(() => registerDevice().catch(() => {}), isOnline && permission === 'granted')
}
