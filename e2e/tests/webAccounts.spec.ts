import type { Page } from '@playwright/test'

import { TEST_PASSWORD } from '../../dev/logins'
import { Account, createEmailAddress } from '../support/Account'
import type { App } from '../support/App'
import { formatDay, getFutureDay, toApiTime } from '../support/dates'
import { readFeed } from '../support/feed'
import { expect, test } from '../support/fixtures'
import { sendEmail, waitForMailedLink } from '../support/mail'

const NEW_PASSWORD = 'a different passphrase'

const openWebPage = async (app: App, linkName: string) => {
  const [webPage] = await Promise.all([
    app.page.waitForEvent('popup'),
    app.page.getByRole('link', { name: linkName }).click(),
  ])
  return webPage
}

const submitForm = async (page: Page, label: string, value: string, buttonName: string) => {
  await page.getByLabel(label, { exact: true }).fill(value)
  await page.getByRole('button', { name: buttonName }).click()
}

/** Starts on Sign-in, and leaves the web page open on its confirmation. */
const resetPassword = async (app: App, email: string) => {
  const webPage = await openWebPage(app, 'Forgot your password?')
  await submitForm(webPage, 'Email', email, 'Send link')
  await expect(webPage.getByRole('heading', { name: 'Check your email' })).toBeVisible()
  const link = await waitForMailedLink(email, '/reset-password')
  await webPage.goto(link)
  await submitForm(webPage, 'Password', NEW_PASSWORD, 'Change password')
  await expect(webPage.getByRole('heading', { name: 'Password changed' })).toBeVisible()
  return { webPage, link }
}

test('A stranger signs up on the web and gets a newsletter’s events in the feed', async ({
  app,
}) => {
  const email = createEmailAddress()
  const [swapDay, concertDay] = [getFutureDay(15), getFutureDay(24)]
  await app.launch()

  const webPage = await openWebPage(app, 'Create an account')
  await submitForm(webPage, 'Email', email, 'Create account')
  await expect(webPage.getByRole('heading', { name: 'Check your email' })).toBeVisible()
  await webPage.goto(await waitForMailedLink(email, '/verify-email'))
  await submitForm(webPage, 'Password', TEST_PASSWORD, 'Finish sign-up')
  await expect(webPage.getByRole('heading', { name: 'Your account is ready' })).toBeVisible()
  await app.chooseInDialog('OK')

  await app.submitSignIn(email)
  await expect(app.getText('No calendars yet — create one')).toBeVisible()
  await app.getButton('New calendar').last().click()
  await app.getField('Name').fill('School')
  await app.tap('Create calendar')
  await app.openRow('Copy address')

  await sendEmail(await app.getClipboardText(), {
    subject: 'Fwd: School newsletter',
    text: [
      'Dear families,',
      'Here are the dates for your diary:',
      `${formatDay(swapDay)}: Book swap\n${formatDay(concertDay)}: Choir concert, 6:30pm, Main hall`,
      'School office',
    ].join('\n\n'),
  })
  await expect(app.getRow('Choir concert')).toBeVisible()
  await app.openTab('Review')
  await app.openRow('Book swap')
  await app.tap('Approve')
  await expect(app.getText('Nothing to review.')).toBeVisible()

  await app.openTab('Calendars')
  await app.openRow('School')
  await app.chooseCalendarOption('Share')
  await app.tap('Copy')
  expect(await readFeed({ feedUrl: await app.getClipboardText() })).toMatchObject([
    { title: 'Book swap', start: swapDay, allDay: true, location: null },
    {
      title: 'Choir concert',
      start: new Date(toApiTime(concertDay, '18:30')),
      location: 'Main hall, Oakfield Primary School',
    },
  ])
})

test('After a password reset, only the new password signs in', async ({ app }) => {
  const { email } = await Account.create({ tier: 'free' })
  await app.launch()

  await resetPassword(app, email)
  await app.chooseInDialog('OK')

  await app.submitSignIn(email, TEST_PASSWORD)
  await expect(app.getText('Wrong email or password')).toBeVisible()
  await app.submitSignIn(email, NEW_PASSWORD)
  await expect(app.getTab('Calendars')).toBeVisible()
})

test('A password reset signs out the account’s other phones', async ({ app, secondApp }) => {
  const account = await Account.create({ tier: 'free' })
  await secondApp.launchAs(account)
  await app.launch()

  await resetPassword(app, account.email)

  await expect(secondApp.getText(/^Your session has expired\. /)).toBeVisible()
})

test('A password reset link works once', async ({ app }) => {
  const { email } = await Account.create({ tier: 'free' })
  await app.launch()
  const { webPage, link } = await resetPassword(app, email)

  await webPage.goto(link)

  await expect(webPage.getByRole('heading', { name: 'This link has expired' })).toBeVisible()
})
