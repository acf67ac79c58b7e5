import { Account } from '../support/Account'
import { getFutureDay } from '../support/dates'
import { createClearEmail } from '../support/emails'
import { expect, test } from '../support/fixtures'

const HOLD_REASON =
  'On hold: Free includes one calendar. Upgrade or pick which calendar stays active.'

test('Free email limit: the 26th email fails and creates no event', async ({ app }) => {
  const account = await Account.create({ tier: 'free', emailsProcessed: 25 })
  const calendar = await account.createCalendar('Family')

  await account.forwardEmail(createClearEmail(getFutureDay(10)))

  await app.launchAs(account)
  await app.openTab('Settings')
  await expect(app.getText('25 / 25')).toBeVisible()
  await app.openTab('Review')
  await expect(app.getButton('Monthly limit reached, Piano recital')).toBeVisible()
  expect(await account.listSourceItems()).toMatchObject([
    { status: 'failed', error: 'monthly limit reached' },
  ])
  expect(await account.listEvents(calendar)).toEqual([])
})

test('Second calendar on Free: New calendar opens Upgrade', async ({ app }) => {
  const account = await Account.create({ tier: 'free' })
  await account.createCalendar('Family')
  await app.launchAs(account)
  await expect(app.getText('Forward your first email')).toBeVisible()

  await app.tap('New calendar')

  await expect(app.getButton('Buy Plus')).toBeVisible()
  expect(await account.listCalendars()).toMatchObject([{ name: 'Family' }])
})

test('Plus lapses: two of three calendars are on hold and refuse scans', async ({ app }) => {
  const account = await Account.create({ tier: 'plus' })
  await account.createCalendar('Family')
  await account.createCalendar('School')
  await account.createCalendar('Football')
  await account.expirePlus()

  await app.launchAs(account)

  await expect(app.getRow('Family')).toContainText('Active')
  await expect(app.getRow('School')).toContainText('On hold')
  await expect(app.getRow('Football')).toContainText('On hold')
  await expect(app.getText(HOLD_REASON)).toHaveCount(2)

  await app.openTab('Scan')
  await app.openRow('Add to')
  await app.chooseInSheet('School')

  await expect(app.getText(`Can’t scan into School. ${HOLD_REASON}`)).toBeVisible()
  await expect(app.getButton('Camera')).toBeHidden()
})

test('A queued scan whose calendar went on hold is refused with the reason', async ({ app }) => {
  const account = await Account.create({ tier: 'plus' })
  await account.createCalendar('Family')
  const school = await account.createCalendar('School')
  await account.api.PATCH('/me', { body: { defaultCalendarId: school.id } })
  await app.launchAs(account)
  await app.queueCaptureOffline()
  await account.expirePlus()

  await app.configurePhone({ isOffline: false })

  await expect(app.getText(HOLD_REASON)).toBeVisible()
  await expect(app.getButton('Upgrade to send')).toBeVisible()
  expect(await account.listSourceItems()).toEqual([])
})

test('Buying Plus reactivates a calendar on hold', async ({ app }) => {
  const account = await Account.create({ tier: 'plus' })
  await account.createCalendar('Family')
  await account.createCalendar('School')
  await account.expirePlus()
  await app.launchAs(account)

  await app.openRow('School')
  await app.tap('Upgrade')
  await app.tap('Buy Plus')
  await app.tap('Done')

  await expect(app.getButton('New event')).toBeVisible()
  expect(await account.listCalendars()).toMatchObject([{ status: 'active' }, { status: 'active' }])
})
