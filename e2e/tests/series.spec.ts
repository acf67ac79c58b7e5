import { addWeeks } from 'date-fns'

import { Account } from '../support/Account'
import { findClockChange, getFutureDay, toApiTime } from '../support/dates'
import { readFeed } from '../support/feed'
import { expect, test } from '../support/fixtures'

test('A series with exceptions across a clock change is identical in the API and ical.js', async ({
  app,
}) => {
  const account = await Account.create({ tier: 'free' })
  const calendar = await account.createCalendar('Family')
  // Weeks 0 and 1 are before the clock change; weeks 2 to 4 are after it.
  const firstDay = addWeeks(findClockChange(getFutureDay(21)), -2)
  const getStart = (weekIndex: number, time: string) =>
    new Date(toApiTime(addWeeks(firstDay, weekIndex), time))
  await account.createEvent(calendar, {
    title: 'Swimming',
    start: toApiTime(firstDay, '09:00'),
    rrule: 'FREQ=WEEKLY;COUNT=5',
  })
  await app.launchAs(account)
  await app.openRow('Family')
  const rows = app.getButton(/^Swimming.*, repeats$/)
  await expect(rows).toHaveCount(5)

  await rows.first().click()
  await app.tap('Edit')
  await app.chooseInDialog('Edit the whole series')
  await app.pickHour('Start time', '10')
  await app.tap('Save')
  await expect(rows.last()).toContainText('10:00')
  await expect(rows.filter({ hasText: '09:00' })).toHaveCount(0)

  await rows.nth(3).click()
  await app.tap('Edit')
  await app.chooseInDialog('Edit this event only')
  await app.getField('Title').fill('Swimming gala')
  await app.pickHour('Start time', '14')
  await app.tap('Save')
  await expect(app.getRow('Swimming gala')).toBeVisible()

  await rows.nth(2).click()
  await app.tap('Delete event')
  await app.chooseInDialog('Delete this event only')
  await expect(rows).toHaveCount(4)

  const expected = [
    { title: 'Swimming', start: getStart(0, '10:00'), end: getStart(0, '11:00') },
    { title: 'Swimming', start: getStart(1, '10:00'), end: getStart(1, '11:00') },
    { title: 'Swimming gala', start: getStart(3, '14:00'), end: getStart(3, '15:00') },
    { title: 'Swimming', start: getStart(4, '10:00'), end: getStart(4, '11:00') },
  ]
  const apiOccurrences = (await account.listEvents(calendar)).map(({ title, start, end }) => ({
    title,
    start: new Date(start),
    end: new Date(end),
  }))
  expect(apiOccurrences).toEqual(expected)
  expect(await readFeed(calendar)).toMatchObject(expected)
})
