import { Account } from '../support/Account'
import { formatDay, getFutureDay, toApiTime } from '../support/dates'
import { renderPhoto } from '../support/documents'
import { readFeed } from '../support/feed'
import { expect, test } from '../support/fixtures'

test('Confident scan files directly, and Undo removes the event', async ({ app }) => {
  const account = await Account.create({ tier: 'plus' })
  await account.createCalendar('Family')
  const school = await account.createCalendar('School')
  await app.launchAs(account)
  await app.openTab('Scan')
  await app.tap('Add to, Family')
  await app.chooseInSheet('School')

  await app.scanWithCamera('flyer')

  await expect(app.page.getByRole('status')).toHaveText('Added to School')
  expect(await account.listEvents(school)).toMatchObject([
    {
      title: 'Lantern Parade',
      start: expect.stringContaining('T17:30'),
      location: 'Riverside Community Hall',
    },
  ])

  await app.tap('Undo')

  await expect(app.getText(/^Undone\. /)).toBeVisible()
  expect(await account.listEvents(school)).toEqual([])
  expect(await readFeed(school)).toEqual([])
})

test('Camera permission denied: Scan explains it and the photo library works', async ({ app }) => {
  const account = await Account.create({ tier: 'plus' })
  const calendar = await account.createCalendar('Family')
  const day = getFutureDay(12)
  const flyer = await renderPhoto(app.page, [
    'Book Fair',
    `${formatDay(day)}, 2pm - 4pm`,
    'Oakfield Village Hall',
  ])
  await app.launchAs(account)
  await app.openTab('Scan')

  await app.tap('Camera')
  await app.chooseInDialog('Don’t Allow')

  await expect(app.getText('Camera access is off — enable in Settings')).toBeVisible()

  await app.pickFile('Photo library', flyer)

  await expect(app.getRow('Book Fair')).toBeVisible()
  expect(await account.listEvents(calendar)).toMatchObject([
    { title: 'Book Fair', start: toApiTime(day, '14:00'), location: 'Oakfield Village Hall' },
  ])
})

test('A scanned letter without a time opens Review Detail beside its photo', async ({ app }) => {
  const account = await Account.create({ tier: 'plus' })
  const calendar = await account.createCalendar('Family')
  await app.launchAs(account)
  await app.openTab('Scan')

  await app.scanWithCamera('letterWithoutTime')

  await expect(app.getField('Title')).toHaveValue(/^Recorder Concert$/i)
  await expect(app.page.getByLabel('Original, page 1 of 1')).toBeVisible()
  expect(await account.listEvents(calendar)).toEqual([])
})
