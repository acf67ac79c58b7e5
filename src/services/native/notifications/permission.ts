import AsyncStorage from '@react-native-async-storage/async-storage'
import { Platform } from 'react-native'
import notifee, { AuthorizationStatus } from 'react-native-notify-kit'

import type { Permission } from '../../types'

const HAS_PROMPTED_KEY = 'notifications/has-prompted'
// Android 13 is the first version with a prompt.
const FIRST_PROMPTING_API_LEVEL = 33

/** Android reports "denied" before the first prompt too, so the app remembers having asked. */
const canAndroidPrompt = async () =>
  Platform.OS === 'android' &&
  Platform.Version >= FIRST_PROMPTING_API_LEVEL &&
  (await AsyncStorage.getItem(HAS_PROMPTED_KEY)) === null

const getPermission: Permission['getPermission'] = async () => {
  const { authorizationStatus } = await notifee.getNotificationSettings()
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined'
    case AuthorizationStatus.DENIED:
      return (await canAndroidPrompt()) ? 'undetermined' : 'denied'
    default:
      return 'granted'
  }
}

const requestPermission: Permission['requestPermission'] = async () => {
  await notifee.requestPermission()
  await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true')
  return getPermission()
}

export const notificationPermission: Permission = { getPermission, requestPermission }
