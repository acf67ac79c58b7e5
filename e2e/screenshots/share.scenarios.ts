import { SEEDED } from './support/accounts'
import { test } from './support/fixtures'

test('feed and accepted co-owner', { tag: '@main' }, async ({ app, capture }) => {
  await app.launchAs(SEEDED.plus)
  await app.openRow('Family')
  await app.chooseCalendarOption('Share')
  await capture('accepted', app.getButton('Remove partner@example.com'))
  await app.tap('Reset link')
  await capture('reset-confirmation', app.getDialog())
  await app.chooseInDialog('Cancel')
  await app.tap('Remove partner@example.com')
  await capture('remove-confirmation', app.getDialog())
  await app.chooseInDialog('Cancel')
  await app.tap('Copy')
  await capture('copied', app.getText('Link copied'))
})

test('invitation', async ({ app, capture }) => {
  await app.launchAs(SEEDED.plus)
  await app.openRow('School')
  await app.chooseCalendarOption('Share')
  await capture('invited', app.getButton('Remove partner@example.com'))
  await app.tap('Invite by email')
  await capture('invite-form', app.getField('Email'))
  await app.getField('Email').fill('gran@')
  await app.tap('Send invitation')
  await capture('invite-invalid', app.page.getByRole('alert'))
  await app.getField('Email').fill(SEEDED.partner.email)
  await app.tap('Send invitation')
  await capture('invite-duplicate', app.getText(/already/))
})

test('Free', async ({ app, capture }) => {
  await app.launchAs(SEEDED.free)
  await app.openRow('Family')
  await app.chooseCalendarOption('Share')
  await capture('free', app.getButton('Invite by email, needs Plus'))
})
