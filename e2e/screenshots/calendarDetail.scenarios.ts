import { Account } from '../support/Account'
import { createReadOnlyCoOwner, SEEDED } from './support/accounts'
import { test } from './support/fixtures'

test('agenda', { tag: '@main' }, async ({ app, capture }) => {
  await app.launchAs(SEEDED.plus)
  await app.openRow('Family')
  const gridToggle = app.getButton(/, show (one week|the month)$/)
  await capture('agenda', gridToggle)
  await gridToggle.click()
  await capture('grid-toggled', gridToggle)
  await app.tap('Show past')
  await capture('past', app.getRow('Haircut'))
})

test('owner’s menu', async ({ app, capture }) => {
  await app.launchAs(SEEDED.plus)
  await app.openRow('School')
  await app.tap('Calendar options')
  await capture('owner-menu', app.getDialog())
  await app.chooseInDialog('Delete')
  await capture('delete-confirmation', app.getText('Delete “School”?'))
  await app.chooseInDialog('Cancel')
  await app.chooseCalendarOption('Rename')
  await capture('rename', app.getField('Name'))
})

test('co-owner’s menu', async ({ app, capture }) => {
  await app.launchAs(SEEDED.partner)
  await app.openRow('Family')
  await app.tap('Calendar options')
  await capture('co-owner-menu', app.getDialog())
})

test('on hold', { tag: '@main' }, async ({ app, capture }) => {
  await app.launchAs(SEEDED.lapsed)
  await app.openRow('School')
  await capture('on-hold', app.getButton('Keep this one'))
  await app.tap('Keep this one')
  await capture('keep-active-confirmation', app.getDialog())
})

test('read-only co-owner', async ({ app, capture }) => {
  await app.launchAs(await createReadOnlyCoOwner())
  await app.openRow('Family')
  await capture('read-only', app.getButton('Calendar options'))
})

test('no events', async ({ app, capture }) => {
  const account = await Account.create({ tier: 'free' })
  await account.createCalendar('Family')
  await app.launchAs(account)
  await app.openRow('Family')
  await capture('empty', app.getButton('Add an event'))
})
