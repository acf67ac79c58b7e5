import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain'

import type { TokenStorage } from '../types'

const service = 'com.lettercalendar.app.session'

export const tokenStorage: TokenStorage = {
  async getToken() {
    const credentials = await getGenericPassword({ service })
    return credentials ? credentials.password : null
  },

  async setToken(token) {
    // Readable in the background with no prompt, and never restored to another device.
    const result = await setGenericPassword('session', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    })
    if (!result) {
      throw new Error(`The keychain did not store the token for service=${service}`)
    }
  },

  async clearToken() {
    await resetGenericPassword({ service })
  },
}
