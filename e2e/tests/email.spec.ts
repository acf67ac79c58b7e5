import { Account } from '../support/Account'
import { getFutureDay, toApiDate, toApiTime } from '../support/dates'
import { createClearEmail, createEmailWithoutTime, createMoveEmail } from '../support/emails'
import { readFeed } from '../support/feed'
import { expect, test } from '../support/fixtures'

test('A clear email becomes an event in the open app and in the feed', async ({ app }) => {
  const account = await Account.create({ tier: 'free' })
  const calendar = await account.createCalendar('Family')
  const day = getFutureDay(10)
  await app.launchAs(account)

  await account.forwardEmail(createClearEmail(day))

  await expect(app.getRow('Piano recital')).toContainText('18:00')
  expect(await readFeed(calendar)).toMatchObject([
    {
      title: 'Piano recital',
      start: new Date(toApiTime(day, '18:00')),
      end: new Date(toApiTime(day, '19:30')),
      location: "St Mary's Hall",
    },
  ])
})

test('Unclear email goes to Review, with a push and a badge', async ({ app }) => {
  const account = await Account.create({ tier: 'plus' })
  const calendar = await account.createCalendar('Family')
  const day = getFutureDay(12)
  await app.launchAs(account)
  await app.allowNotifications()
  await expect(app.getTab('Review')).toHaveAccessibleName('Review')

  const review = await account.forwardForReview(createEmailWithoutTime(day))

  expect(review).toMatchObject({
    state: 'pending',
    proposed: { start: toApiDate(day), allDay: true },
  })
  await expect.poll(() => app.listPushes()).toMatchObject([{ reviewId: review.id }])
  await expect(app.getTab('Review')).toHaveAccessibleName('Review, 1 pending')
  expect(await account.listEvents(calendar)).toEqual([])
})

test('Tapping a push opens Review Detail', async ({ app }) => {
  const account = await Account.create({ tier: 'plus' })
  await account.createCalendar('Family')
  await app.launchAs(account)
  await app.allowNotifications()
  await app.openTab('Settings')
  await account.forwardEmail(createEmailWithoutTime(getFutureDay(12)))
  await expect.poll(() => app.listPushes()).toHaveLength(1)
  const [push] = await app.listPushes()

  await app.tapPush(push!.reviewId)

  await expect(app.getField('Title')).toHaveValue('School photo day')
  await expect(app.getButton('Approve')).toBeVisible()
})

test('Approve from Review Detail publishes the edited title', async ({ app }) => {
  const account = await Account.create({ tier: 'free' })
  const calendar = await account.createCalendar('Family')
  const day = getFutureDay(12)
  const review = await account.forwardForReview(createEmailWithoutTime(day))
  await app.launchAs(account)
  await app.openTab('Review')
  await app.openRow('School photo day')
  await expect(app.getText(/Please send your child in full uniform/)).toBeVisible()

  await app.getField('Title').fill('Class photos')
  await app.tap('Approve')

  await expect(app.getText('Nothing to review.')).toBeVisible()
  await app.openTab('Calendars')
  await expect(app.getRow('Class photos')).toBeVisible()
  expect(await account.getReview(review.id)).toMatchObject({ state: 'approved' })
  expect(await readFeed(calendar)).toMatchObject([
    { title: 'Class photos', start: day, allDay: true },
  ])
})

test('Update to an existing event highlights the time and raises the sequence', async ({ app }) => {
  const account = await Account.create({ tier: 'free' })
  const calendar = await account.createCalendar('Family')
  const day = getFutureDay(9)
  await account.createEvent(calendar, { title: 'Dentist check-up', start: toApiTime(day, '15:40') })
  const [original] = await readFeed(calendar)

  const review = await account.forwardForReview(createMoveEmail(day))

  expect(review.kind).toBe('update')
  await app.launchAs(account)
  await app.openTab('Review')
  await app.openRow('Dentist check-up')
  await expect(app.getButton('Start time')).toHaveText('16:20')
  await expect(app.getButton('Start time')).toHaveAttribute('data-highlighted', 'true')
  await expect(app.getButton('Start date')).toHaveAttribute('data-highlighted', 'false')
  await expect(app.getText('was 15:40')).toBeVisible()

  await app.tap('Approve')

  await expect(app.getText('Nothing to review.')).toBeVisible()
  const events = await readFeed(calendar)
  expect(events).toMatchObject([
    { title: 'Dentist check-up', start: new Date(toApiTime(day, '16:20')) },
  ])
  expect(events[0]!.sequence).toBeGreaterThan(original!.sequence)
})
