import { Account } from '../support/Account'
import { getFutureDay, toApiTime } from '../support/dates'
import { expect, test } from '../support/fixtures'

test('Offline: Calendars shows its cached list and a banner, and blocks edits', async ({ app }) => {
  const account = await Account.create({ tier: 'free' })
  const calendar = await account.createCalendar('Family')
  const start = toApiTime(getFutureDay(5), '10:00')
  await account.createEvent(calendar, { title: 'Haircut', start })
  await app.launchAs(account)
  await app.waitUntilStored('Haircut')

  await app.configurePhone({ isOffline: true })
  await app.launch()

  await expect(app.page.getByRole('alert')).toContainText('Offline')
  await expect(app.getRow('Family')).toBeVisible()

  await app.openRow('Haircut')
  await app.tap('Edit')

  await expect(app.page.getByRole('status')).toHaveText("You're offline")
  await expect(app.getField('Title')).toBeHidden()
})

test('A capture queued offline survives a restart and an expired session, and uploads once', async ({
  app,
}) => {
  const account = await Account.create({ tier: 'plus' })
  const calendar = await account.createCalendar('Family')
  let acceptedUploadCount = 0
  app.page.on('response', response => {
    if (response.url().endsWith('/scan') && response.ok()) {
      acceptedUploadCount += 1
    }
  })
  await app.launchAs(account)
  await app.queueCaptureOffline()

  await app.launch()
  await account.expireAppSessions()
  await app.configurePhone({ isOffline: false })
  await expect(app.getText(/^Your session has expired\. .*scan/)).toBeVisible()
  expect(await account.listSourceItems()).toEqual([])
  await app.submitSignIn(account.email)

  await expect(app.getRow('Lantern Parade')).toBeVisible()
  await app.launch()
  await app.openTab('Scan')
  await expect(app.getButton('Add to, Family')).toBeVisible()
  await expect(app.getText('Not sent yet')).toBeHidden()
  expect(acceptedUploadCount).toBe(1)
  expect(await account.listSourceItems()).toHaveLength(1)
  expect(await account.listEvents(calendar)).toHaveLength(1)
})
