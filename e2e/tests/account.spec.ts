import { readFile } from 'node:fs/promises'

import { Account } from '../support/Account'
import type { App } from '../support/App'
import { getFutureDay } from '../support/dates'
import { createClearEmail } from '../support/emails'
import { expect, test } from '../support/fixtures'
import { sendEmail } from '../support/mail'

const openAccountScreen = async (app: App, account: Account) => {
  await app.launchAs(account)
  await app.openTab('Settings')
  await app.openRow('Account')
}

test('The export contains each calendar', async ({ app }) => {
  const account = await Account.create({ tier: 'free' })
  await account.createCalendar('Family')
  await openAccountScreen(app, account)

  await app.tap('Export my data')
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.chooseInDialog('Save to Files'),
  ])

  // A ZIP file stores its entries' names uncompressed.
  expect(await readFile(await download.path(), 'latin1')).toContain('Family.ics')
})

test('After a reset, mail to the old inbound address is refused', async ({ app }) => {
  const account = await Account.create({ tier: 'free' })
  const { data: me } = await account.api.GET('/me')
  await openAccountScreen(app, account)

  await app.tap('Reset address')
  await app.chooseInDialog('Reset address')

  await expect(app.getText('Your new address is ready')).toBeVisible()
  await expect(sendEmail(me!.inboundAddress, createClearEmail(getFutureDay(5)))).rejects.toThrow(
    /550/,
  )
})

test('Deleting the account signs out and ends its feed', async ({ app }) => {
  const account = await Account.create({ tier: 'free' })
  const calendar = await account.createCalendar('Family')
  await openAccountScreen(app, account)

  await app.tap('Delete account')
  await app.chooseInDialog('Delete account')

  await expect(app.getButton('Sign in')).toBeVisible()
  expect((await fetch(calendar.feedUrl!)).status).toBe(404)
})

test('A forwarded time is read in the zone chosen in Settings', async ({ app }) => {
  const account = await Account.create({ tier: 'free' })
  const calendar = await account.createCalendar('Family')
  await app.launchAs(account)
  await app.openTab('Settings')

  await app.openRow('Time zone')
  await app.page.getByLabel('Search cities').fill('Tokyo')
  await app.chooseInSheet('Tokyo')
  await expect(app.getButton('Time zone, Tokyo')).toBeVisible()
  await account.forwardEmail(createClearEmail(getFutureDay(5)))

  expect(await account.listEvents(calendar)).toMatchObject([
    { start: expect.stringMatching(/T18:00:00\+09:00$/) },
  ])
})
