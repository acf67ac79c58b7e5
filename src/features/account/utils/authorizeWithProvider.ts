import { UserFacingError } from '@/api/errors'
import type { Services } from '@/services'

const NO_ACCOUNT_MESSAGE = 'There’s no account for that email yet. Create one first.'
const FAILURE_MESSAGE = 'That sign-in didn’t finish. Try again.'

/**
 * Runs the provider's sign-in in the system browser, with PKCE. Resolves with the one-time code
 * and its verifier, or with null if the user cancels.
 */
export const authorizeWithProvider = async (
  providerUrl: string,
  { browser, crypto }: Pick<Services, 'browser' | 'crypto'>,
) => {
  const codeVerifier = crypto.createRandomString()
  const state = crypto.createRandomString()
  const query = new URLSearchParams({ codeChallenge: crypto.hashSha256(codeVerifier), state })

  const redirectUrl = await browser.openPage(`${providerUrl}?${query}`)
  if (redirectUrl === null) {
    return null
  }

  const params = new URL(redirectUrl).searchParams
  const code = params.get('code')
  // Any app or page can open a lettercalendar:// URL. Only this attempt knows `state`.
  if (params.get('state') !== state) {
    throw new UserFacingError(FAILURE_MESSAGE)
  }
  if (params.get('error') === 'cancelled') {
    return null
  }
  if (!code) {
    const hasNoAccount = params.get('error') === 'no_account'
    throw new UserFacingError(hasNoAccount ? NO_ACCOUNT_MESSAGE : FAILURE_MESSAGE)
  }
  return { code, codeVerifier }
}
