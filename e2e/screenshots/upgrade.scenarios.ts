import { createFamily, SEEDED } from './support/accounts'
import { test } from './support/fixtures'
import { stallRequests } from './support/interception'

const REASONS = ['calendars', 'hold', 'emails', 'scan', 'attachments', 'coOwners'] as const

const UNSUCCESSFUL_OUTCOMES = [
  ['cancelled', /^Cancelled\. /],
  ['failed', /^The purchase didn’t go through/],
  ['unavailable', /^Plus can’t be bought/],
] as const

test('reasons', async ({ app, capture }) => {
  await app.launchAs(SEEDED.free)
  for (const reason of REASONS) {
    await app.navigate('Upgrade', { reason })
    await capture(`reason-${reason}`, app.getButton('Buy Plus'))
    await app.tap('Close')
  }
})

test('purchase', { tag: '@main' }, async ({ app, capture }) => {
  await app.launchAs((await createFamily({ tier: 'free' })).account)
  await app.openTab('Settings')
  await app.tap('Upgrade to Plus')
  await capture('offer', app.getButton('Buy Plus'))
  await app.tap('Restore purchases')
  await capture('nothing-to-restore', app.getText(/^Nothing to restore/))
  for (const [billingOutcome, message] of UNSUCCESSFUL_OUTCOMES) {
    await app.configurePhone({ billingOutcome })
    await app.tap('Buy Plus')
    await capture(billingOutcome, app.getText(message))
  }
  await app.configurePhone({ billingOutcome: 'completed' })
  const resumePurchase = await stallRequests(app.page, '/entitlement/refresh')
  await app.tap('Buy Plus')
  await capture('buying', app.getButton('Buy Plus'), { isLoading: true })
  await resumePurchase()
  await capture('success', app.getText('You have Plus'))
})
