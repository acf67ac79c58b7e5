import PushNotificationIOS from '@react-native-community/push-notification-ios'

// Without a connection, APNs calls neither listener.
export const REGISTRATION_TIMEOUT_MS = 30_000

const requestDeviceToken = async () => {
  let timer: ReturnType<typeof setTimeout> | undefined
  try {
    return await new Promise<string>((resolve, reject) => {
      const fail = (cause: string) => reject(new Error(`APNs registration failed: ${cause}`))
      timer = setTimeout(
        () => fail(`no token in ${REGISTRATION_TIMEOUT_MS} ms`),
        REGISTRATION_TIMEOUT_MS,
      )
      PushNotificationIOS.addEventListener('register', resolve)
      PushNotificationIOS.addEventListener('registrationError', error => fail(error.message))
      // The library's only way to register. It shows no prompt once permission is granted.
      PushNotificationIOS.requestPermissions().catch(reject)
    })
  } finally {
    clearTimeout(timer)
    PushNotificationIOS.removeEventListener('register')
    PushNotificationIOS.removeEventListener('registrationError')
  }
}

export const createPushDelivery = () => {
  // The library tracks one listener per event, so overlapping calls share one request.
  let pendingToken: Promise<string> | null = null

  return () => {
    pendingToken ??= requestDeviceToken().finally(() => {
      pendingToken = null
    })
    return pendingToken
  }
}

/** Despite its name, the method only unregisters from APNs: the permission stays. */
export const stopPushDelivery = async () => PushNotificationIOS.abandonPermissions()
