import { getFutureDay } from '../support/dates'
import {
  createCancellationEmail,
  createClearEmail,
  createEmailWithoutTime,
} from '../support/emails'
import { createFamily, DENTIST_DAY, SEEDED } from './support/accounts'
import { test } from './support/fixtures'
import { overrideFields } from './support/interception'

test('new, update and group', { tag: '@main' }, async ({ app, capture }) => {
  await app.launchAs(SEEDED.plus)
  await app.openTab('Review')
  await capture('notification-prompt', app.getButton('Notify me'))
  await app.configurePhone({ notificationPermission: 'granted' })
  await app.getButton('Notify me').waitFor({ state: 'hidden' })
  await capture('list', app.getRow('Dentist check-up'))
  await app.getRow('Spring concert').scrollIntoViewIfNeeded()
  await capture('no-date-and-recently-added', app.getRow('Spring concert'))
})

test('empty, cancellation and being read', async ({ app, capture }) => {
  const { account } = await createFamily({ tier: 'plus' })
  await app.launchAs(account)
  await app.configurePhone({ notificationPermission: 'granted' })
  await app.openTab('Review')
  await capture('empty', app.getText('Nothing to review.'))
  await account.forwardEmail(createCancellationEmail(DENTIST_DAY))
  await account.forwardEmail(createEmailWithoutTime(getFutureDay(12)))
  await app.returnToForeground()
  await capture('cancellation', app.getRow('School photo day'))
  await app.openRow('School photo day')
  await app.tap('Approve')
  await capture('approved', app.getButton('Undo'))
  const [item] = await account.listSourceItems()
  await overrideFields(app.page, '/source-items?status=processing', { items: [item] })
  await app.launch()
  await app.openTab('Review')
  await capture('being-read', app.getText('Reading…'), { isLoading: true })
})

test('monthly limit and forwarding confirmation', async ({ app, capture }) => {
  const { account } = await createFamily({ tier: 'free', emailsProcessed: 25 })
  await account.forwardEmail(createClearEmail(getFutureDay(10)))
  await account.forwardEmail({
    from: 'Gmail Team <forwarding-noreply@google.com>',
    subject: 'Gmail Forwarding Confirmation - Receive Mail from sam@example.com',
    text: 'To allow forwarding, open https://mail-settings.google.com/mail/vf-example',
  })
  await app.launchAs(account)
  await app.configurePhone({ notificationPermission: 'granted' })
  await app.openTab('Review')
  await capture('limit-and-forwarding', app.getRow('Monthly limit reached'))
})
