import type { Permission, TokenStorage } from '@/services'
import { crypto } from '@/services/crypto'

import { FakePushService } from './fakes'

/** The dev server records pushes by token, so each sign-in session gets a token of its own. */
export const createDevPushService = (
  { getPermission, requestPermission }: Permission,
  tokenStorage: TokenStorage,
) => {
  const register = async () => {
    const sessionToken = await tokenStorage.getToken()
    const isAllowed = (await getPermission()) === 'granted'
    return sessionToken && isAllowed ? crypto.hashSha256(sessionToken) : null
  }

  return Object.assign(new FakePushService(), { getPermission, requestPermission, register })
}
