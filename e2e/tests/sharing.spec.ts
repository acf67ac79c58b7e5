import { Account } from '../support/Account'
import { getFutureDay, toApiTime } from '../support/dates'
import { readFeed } from '../support/feed'
import { expect, test } from '../support/fixtures'

test('Feed reset: the old URL returns 404 and the new one serves the events', async ({ app }) => {
  const account = await Account.create({ tier: 'free' })
  const calendar = await account.createCalendar('Family')
  const start = toApiTime(getFutureDay(5), '10:00')
  await account.createEvent(calendar, { title: 'Haircut', start })
  expect(await readFeed(calendar)).toHaveLength(1)
  await app.launchAs(account)
  await app.openRow('Family')
  await app.chooseCalendarOption('Share')
  const shownUrl = app.getText(/\/feed\/.+\.ics$/)
  await expect(shownUrl).toHaveText(calendar.feedUrl!)

  await app.tap('Reset link')
  await app.chooseInDialog('Reset link')

  await expect(shownUrl).not.toHaveText(calendar.feedUrl!)
  expect((await fetch(calendar.feedUrl!)).status).toBe(404)
  expect(await readFeed({ feedUrl: await shownUrl.textContent() })).toMatchObject([
    { title: 'Haircut' },
  ])
})

test('Co-owner invite: the co-owner adds an event and cannot delete the calendar', async ({
  app: ownerApp,
  secondApp: coOwnerApp,
}) => {
  const owner = await Account.create({ tier: 'plus' })
  const coOwner = await Account.create({ tier: 'free' })
  const calendar = await owner.createCalendar('Family')
  await ownerApp.launchAs(owner)

  await ownerApp.openRow('Family')
  await ownerApp.chooseCalendarOption('Share')
  await ownerApp.tap('Invite by email')
  await ownerApp.getField('Email').fill(coOwner.email)
  await ownerApp.tap('Send invitation')
  await expect(ownerApp.getButton(`Remove ${coOwner.email}`)).toBeVisible()

  await coOwnerApp.launchAs(coOwner)
  await coOwnerApp.tap('Accept Family')
  await coOwnerApp.openRow('Family')
  await coOwnerApp.tap('New event')
  await coOwnerApp.getField('Title').fill('Picnic')
  await coOwnerApp.tap('Save')

  await expect(coOwnerApp.getRow('Picnic')).toBeVisible()
  await ownerApp.goBack()
  await expect(ownerApp.getRow('Picnic')).toBeVisible()
  expect(await readFeed(calendar)).toMatchObject([{ title: 'Picnic' }])
  await coOwnerApp.tap('Calendar options')
  await expect(coOwnerApp.getDialog().getByRole('button')).toHaveText([
    'Set as default',
    'Leave',
    'Cancel',
  ])
})
