import { formatDay, getFutureDay } from '../support/dates'
import { renderPdf } from '../support/documents'
import { createFamily, SEEDED } from './support/accounts'
import { test } from './support/fixtures'
import { overrideFields, stallRequests } from './support/interception'

test('camera', { tag: '@main' }, async ({ app, capture }) => {
  await app.launchAs((await createFamily({ tier: 'plus' })).account)
  await app.openTab('Scan')
  await capture('start', app.getButton('Camera'))
  await app.tap('Camera')
  await app.chooseInDialog('Allow')
  await capture('camera', app.getButton('Take photo').and(app.page.locator(':enabled')))
  await app.tap('Take photo')
  await capture('retake-or-use', app.getButton('Use photo'))
  await app.tap('Use photo')
  await capture('added', app.getButton('Undo'))
  await app.tap('Undo')
  await capture('undone', app.getText(/^Undone\. /))
})

test('progress', async ({ app, capture }) => {
  await app.launchAs((await createFamily({ tier: 'plus' })).account)
  await app.openTab('Scan')
  const resumeUpload = await stallRequests(app.page, '/scan')
  await app.scanWithCamera()
  await capture('uploading', app.getText('Uploading…'))
  await overrideFields(app.page, '/source-items/*', { status: 'processing' })
  await resumeUpload()
  await capture('reading', app.getText('Reading…'))
})

test('other results', async ({ app, capture }) => {
  await app.launchAs((await createFamily({ tier: 'plus' })).account)
  await app.openTab('Scan')
  await app.scanWithCamera('letterWithoutDate')
  await capture('no-date', app.getButton('Add manually'))
  await app.tap('Scan another')
  await app.scanWithCamera()
  await app.tap('Scan another')
  await app.scanWithCamera()
  await app.getButton('Undo').waitFor({ state: 'hidden' })
  await capture('duplicate', app.getText('Already in Family'))
})

test('files', async ({ app, capture }) => {
  const newsletter = await renderPdf(app.page, [
    [
      'Dates for your diary',
      `${formatDay(getFutureDay(9))}: Sports day, 9:30am, School field`,
      `${formatDay(getFutureDay(16))}: Book swap`,
      `${formatDay(getFutureDay(23))}: Choir concert, 6:30pm, Main hall`,
    ],
  ])
  await app.launchAs((await createFamily({ tier: 'plus' })).account)
  await app.openTab('Scan')
  await app.pickFile('PDF or screenshot', { ...newsletter, buffer: Buffer.from('Not a PDF') })
  await capture('bad-file', app.getText(/^Unsupported or too large file/))
  await app.pickFile('PDF or screenshot', newsletter)
  await capture('several-events', app.getButton('Scan another'))
})

test('several pages', async ({ app, capture }) => {
  await app.launchAs(SEEDED.plus)
  await app.configurePhone({ cameraPermission: 'granted', cameraScene: 'letterWithoutTime' })
  await app.openTab('Scan')
  await app.tap('Camera')
  await app.tap('Take photo')
  await app.tap('Add a page')
  await app.tap('Take photo')
  await capture('several-pages', app.getButton('Use 2 pages'))
})

test('permission denied', async ({ app, capture }) => {
  await app.launchAs(SEEDED.plus)
  await app.configurePhone({ cameraPermission: 'denied' })
  await app.openTab('Scan')
  await capture('permission-denied', app.getButton('Open Settings'))
  await app.openRow('Add to')
  await capture('calendar-choice', app.page.getByRole('radio'))
})

test('queued offline', async ({ app, capture }) => {
  await app.launchAs(SEEDED.plus)
  await app.queueCaptureOffline()
  await capture('queued-offline', app.getText('Not sent yet'))
})

test('Free and on hold', async ({ app, capture }) => {
  await app.launchAs(SEEDED.lapsed)
  await app.openTab('Scan')
  await capture('free', app.getButton('Upgrade to Plus'))
  await app.openRow('Add to')
  await app.chooseInSheet('School')
  await capture('on-hold', app.getText(/^Can’t scan into School\. /))
})
