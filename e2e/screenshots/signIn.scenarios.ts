import { Account, createEmailAddress } from '../support/Account'
import { createFamily, SEEDED } from './support/accounts'
import { test } from './support/fixtures'
import { disconnectRequests, overrideFields, stallRequests } from './support/interception'

const MAX_FAILED_SIGN_INS = 10

test('form', { tag: '@main' }, async ({ app, capture }) => {
  await app.launch()
  await capture('empty', app.getButton('Sign in'))
  await app.tap('Sign in')
  await capture('field-errors', app.getText('Enter your email'))
  await app.submitSignIn(createEmailAddress(), 'wrong password')
  await capture('wrong-password', app.getText('Wrong email or password'))
})

test('failures', async ({ app, capture }) => {
  const email = createEmailAddress()
  for (let count = 0; count < MAX_FAILED_SIGN_INS; count++) {
    await Account.signIn(email).catch(() => {})
  }
  await app.launch()
  await app.submitSignIn(email)
  await capture('too-many-attempts', app.getText(/^Too many/))
  await disconnectRequests(app.page, '/session')
  await app.submitSignIn(SEEDED.free.email)
  await capture('server-unreachable', app.getText(/^Can’t reach the server/))
  await stallRequests(app.page, '/session')
  await app.tap('Sign in')
  await capture('in-progress', app.getButton('Sign in'), { isLoading: true })
})

test('provider', async ({ app, capture }) => {
  await overrideFields(app.page, '/config', { providerName: 'Oakfield ID', providerUrl: '/' })
  await app.launch()
  await capture('provider', app.getButton('Continue with Oakfield ID'))
})

test('expired session', async ({ app, capture }) => {
  const { account } = await createFamily({ tier: 'plus' })
  await app.launchAs(account)
  await app.queueCaptureOffline()
  await account.expireAppSessions()
  await app.configurePhone({ isOffline: false })
  await capture('session-expired', app.getText(/^Your session has expired\. /))
})
