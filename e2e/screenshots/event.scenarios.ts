import { createFamily, createReadOnlyCoOwner, SEEDED } from './support/accounts'
import { test } from './support/fixtures'
import { failWithServerError, stallRequests } from './support/interception'

/** The preview has no keyboard, so the window shrinks by the height of an iPhone's. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 390, height: 508 }

test('series', { tag: '@main' }, async ({ app, capture }) => {
  await app.launchAs(SEEDED.plus)
  await app.openRow('Swimming lesson')
  await capture('detail-series', app.getButton('Delete event'))
  await app.tap('Delete event')
  await capture('delete-series-confirmation', app.getDialog())
  await app.chooseInDialog('Cancel')
  await app.tap('Edit')
  await capture('edit-scope', app.getDialog())
  await app.chooseInDialog('Edit the whole series')
  await capture('editor-series', app.getField('Title'))
  await app.openRow('Repeat')
  await capture('editor-repeat', app.page.getByRole('radio'))
})

test('all-day, and from a scan', async ({ app, capture }) => {
  await app.launchAs(SEEDED.plus)
  await app.openRow('Staff training day')
  await capture('detail-all-day', app.getButton('Delete event'))
  await app.tap('Edit')
  await capture('editor-all-day', app.getField('Title'))
  await app.tap('Cancel')
  await app.tap('Close')
  await app.openRow('Family')
  await app.openRow('Winter Fair')
  await capture('detail-from-scan', app.getRow('Scanned with the camera'))
  await app.openRow('Scanned with the camera')
  await capture('original', app.page.getByLabel(/^Original, page/))
})

test('several days', async ({ app, capture }) => {
  await app.launchAs((await createFamily({ tier: 'free' })).account)
  await app.openRow('Camping weekend')
  await capture('detail-several-days', app.getButton('Delete event'))
  await app.tap('Delete event')
  await capture('delete-confirmation', app.getDialog())
  await app.chooseInDialog('Cancel')
  await app.tap('Edit')
  await capture('editor-several-days', app.getField('Title'))
})

test('new event', async ({ app, capture }) => {
  await app.launchAs(SEEDED.free)
  await app.openRow('Family')
  await app.tap('New event')
  await capture('editor-new', app.getField('Title'))
  await app.tap('Start date')
  await capture('editor-date-picker', app.getButton('Close picker'))
  await app.closePicker()
  await app.openRow('Alert')
  await capture('editor-alert', app.page.getByRole('radio'))
  await app.chooseInSheet('None')
  await app.pickHour('Start time', '12')
  await app.pickHour('End time', '11')
  await app.tap('Save')
  await capture('editor-field-errors', app.getText('Enter a title'))
})

test('unsaved changes', async ({ app, capture }) => {
  await app.launchAs(SEEDED.free)
  await app.openRow('Family')
  await app.tap('New event')
  await app.getField('Title').fill('Judo grading')
  await app.tap('Cancel')
  await capture('editor-discard', app.getDialog())
  await app.chooseInDialog('Keep editing')
  const answerRequests = await stallRequests(app.page, '/calendars/*/events')
  await app.tap('Save')
  await capture('editor-saving', app.getButton('Save'), { isLoading: true })
  await answerRequests(failWithServerError)
  await capture('editor-save-failed', app.getText('Something went wrong. Try again.'))
})

test('keyboard', async ({ app, capture }) => {
  await app.launchAs(SEEDED.free)
  await app.openRow('Dentist check-up')
  await app.tap('Edit')
  await app.page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD)
  await app.getField('Notes').fill('Bring the referral letter')
  await capture('editor-above-keyboard', app.getField('Notes'))
})

test('changed by someone else', async ({ app, capture }) => {
  const { account, dentist } = await createFamily({ tier: 'free' })
  await app.launchAs(account)
  await app.openRow('Dentist check-up')
  await app.tap('Edit')
  await app.getField('Title').fill('Dentist with Sam')
  await account.api.PATCH('/events/{event_id}', {
    params: { path: { event_id: dentist.id } },
    body: { location: '2 Market Square' },
  })
  await app.tap('Save')
  await capture('editor-conflict', app.getText(/^Someone else changed this event\. /))
})

test('read-only', async ({ app, capture }) => {
  await app.launchAs(await createReadOnlyCoOwner())
  await app.openRow('Dentist check-up')
  await capture('detail-read-only', app.getRow('14 Bridge Street'))
})
