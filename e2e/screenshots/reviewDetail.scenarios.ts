import { Account } from '../support/Account'
import { formatDay, getFutureDay } from '../support/dates'
import { renderPdf } from '../support/documents'
import { createCancellationEmail, createEmailWithoutTime } from '../support/emails'
import { createFamily, DENTIST_DAY, SEEDED } from './support/accounts'
import { test } from './support/fixtures'
import { overrideFields } from './support/interception'

test('email, update and photo', { tag: '@main' }, async ({ app, capture }) => {
  await app.launchAs(SEEDED.plus)
  await app.openTab('Review')
  await app.openRow('Book swap')
  await capture('email', app.getField('Title'))
  await app.goBack()
  await app.openRow('Dentist check-up')
  await capture('update', app.getField('Title'))
  await app.getButton('Add as new event').scrollIntoViewIfNeeded()
  await capture('update-scrolled', app.getButton('Add as new event'))
  await app.goBack()
  await app.openRow('Toy Sale')
  await capture('photo', app.page.getByLabel(/^Original, page/))
})

test('photo in full screen', async ({ app, capture }) => {
  await app.launchAs(SEEDED.plus)
  await app.openTab('Review')
  await app.openRow('Toy Sale')
  await app.tap('View full screen')
  await capture('photo-full-screen', app.getButton('Close'))
  await app.page
    .getByLabel(/^Original, page/)
    .last()
    .dblclick()
  await capture('photo-zoomed', app.getButton('Close'))
})

test('PDF pages', async ({ app, capture }) => {
  const letter = await renderPdf(app.page, [
    ['Museum trip', 'Dear parents,', `The museum trip is on ${formatDay(getFutureDay(18))}.`],
    ['What to bring', 'A packed lunch, a water bottle and a raincoat.'],
  ])
  await app.launchAs((await createFamily({ tier: 'plus' })).account)
  await app.openTab('Scan')
  await app.pickFile('PDF or screenshot', letter)
  await capture('pdf', app.getField('Title'))
})

test('cancellation', async ({ app, capture }) => {
  const { account } = await createFamily({ tier: 'free' })
  const review = await account.forwardForReview(createCancellationEmail(DENTIST_DAY))
  await app.launchAs(account)
  await app.tapPush(review.id)
  await capture('cancellation', app.getButton('Approve'))
})

test('no calendar yet', async ({ app, capture }) => {
  const account = await Account.create({ tier: 'free' })
  const review = await account.forwardForReview(createEmailWithoutTime(getFutureDay(12)))
  await app.launchAs(account)
  await app.tapPush(review.id)
  await app.tap('Approve')
  await app.getRow('Create a calendar').scrollIntoViewIfNeeded()
  await capture('no-calendar', app.getRow('Create a calendar'))
})

test('handled and expired', async ({ app, capture }) => {
  const { account } = await createFamily({ tier: 'free' })
  const { id } = await account.forwardForReview(createEmailWithoutTime(getFutureDay(12)))
  await account.api.POST('/reviews/quick-approve', { body: { reviewIds: [id] } })
  await app.launchAs(account)
  await app.tapPush(id)
  await capture('already-approved', app.getButton('View event'))
  await overrideFields(app.page, `/reviews/${id}`, { state: 'expired', eventId: null })
  await app.launch()
  await app.getTab('Review').waitFor()
  await app.tapPush(id)
  await capture('expired', app.getButton('Add manually'))
})
