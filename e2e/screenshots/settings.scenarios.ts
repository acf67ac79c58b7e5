import { createFamily, SEEDED } from './support/accounts'
import { test } from './support/fixtures'

test('Free and account', { tag: '@main' }, async ({ app, capture }) => {
  await app.launchAs(SEEDED.free)
  await app.configurePhone({ notificationPermission: 'granted' })
  await app.openTab('Settings')
  await capture('free', app.getButton('Upgrade to Plus'))
  await app.openRow('Account')
  await capture('account', app.getButton('Delete account'))
  await app.tap('Delete account')
  await capture('delete-account', app.getDialog())
})

test('Free at the limit', async ({ app, capture }) => {
  await app.launchAs((await createFamily({ tier: 'free', emailsProcessed: 25 })).account)
  await app.openTab('Settings')
  await capture('free-at-limit', app.getText('25 / 25'))
})

test('Plus and preferences', async ({ app, capture }) => {
  await app.launchAs(SEEDED.plus)
  await app.configurePhone({ notificationPermission: 'granted' })
  await app.openTab('Settings')
  await capture('plus', app.getText('No monthly limit'))
  const choices = app.page.getByRole('radio')
  for (const [row, state] of [
    ['Default calendar', 'default-calendar'],
    ['Time zone', 'time-zone'],
    ['Date order', 'date-order'],
  ] as const) {
    await app.openRow(row)
    await capture(state, choices)
    await app.tap('Close')
    await choices.first().waitFor({ state: 'hidden' })
  }
  await app.configurePhone({ notificationPermission: 'denied' })
  await capture('notifications-denied', app.getButton('Open Settings'))
})

test('sign out with a capture waiting', async ({ app, capture }) => {
  await app.launchAs(SEEDED.plus)
  await app.queueCaptureOffline()
  await app.openTab('Settings')
  await app.tap('Sign out')
  await capture('sign-out-with-capture', app.getDialog())
})
