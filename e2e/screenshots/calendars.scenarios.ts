import { Account } from '../support/Account'
import { SEEDED } from './support/accounts'
import { test } from './support/fixtures'

test('list and search', { tag: '@main' }, async ({ app, capture }) => {
  await app.launchAs(SEEDED.plus)
  await capture('list', app.getRow('Family'))
  await app.tap('Search')
  await capture('search', app.getText('Search all your calendars'))
  await app.getField('Search events').fill('hall')
  await capture('search-results', app.getRow('Parents’ evening'))
  await app.getField('Search events').fill('zebra')
  await capture('search-no-results', app.getText('No results for “zebra”'))
})

test('first use', async ({ app, capture }) => {
  await app.launchAs(await Account.create({ tier: 'free' }))
  await capture('empty', app.getText('No calendars yet — create one'))
  await app.getButton('New calendar').last().click()
  await capture('new-calendar', app.getField('Name'))
  await app.tap('Create calendar')
  await capture('new-calendar-error', app.getText('Enter a name'))
  await app.getField('Name').fill('Family')
  await app.tap('Create calendar')
  await app.getField('Name').waitFor({ state: 'hidden' })
  await capture('first-use-no-events', app.getText('Forward your first email'))
})

test('invitation and co-owner', async ({ app, capture }) => {
  await app.launchAs(SEEDED.partner)
  await capture('invitation', app.getButton('Accept School'))
})

test('on hold', async ({ app, capture }) => {
  await app.launchAs(SEEDED.lapsed)
  await capture('on-hold', app.getText('On hold'))
})
