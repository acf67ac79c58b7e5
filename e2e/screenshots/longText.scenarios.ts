import { Account, createEmailAddress } from '../support/Account'
import { formatDay, getFutureDay, toApiTime } from '../support/dates'
import { test } from './support/fixtures'

const CALENDAR_NAME = 'St Bartholomew’s Primary School Parent Teacher Association'
const EVENT_TITLE = 'Year 5 and Year 6 combined residential trip information evening for parents'
const LOCATION =
  'The Sir Christopher Wren Memorial Hall, 1148 Upper Northumberland Avenue, Oakfield'
const EMAIL_SUBJECT = 'Annual inter-school athletics championship and family picnic afternoon'

const createAccount = async () => {
  const email = createEmailAddress('alexandria.featherstonehaugh-whittingham')
  const account = await Account.create({ tier: 'plus', email })
  const calendar = await account.createCalendar(CALENDAR_NAME, '#8E7CF0')
  await account.inviteCoOwner(calendar, 'maximilian.featherstonehaugh@correspondence.example.com')
  await account.createEvent(calendar, {
    title: EVENT_TITLE,
    start: toApiTime(getFutureDay(1), '18:00'),
    location: LOCATION,
    notes: 'Bring the signed consent form, the medical questionnaire and the deposit. '.repeat(3),
    alertMinutes: 60,
  })
  await account.forwardEmail({
    from: `${CALENDAR_NAME} <communications.secretary@st-bartholomews-primary.example>`,
    subject: EMAIL_SUBJECT,
    text: `Dear families,\n\n${EMAIL_SUBJECT} is on ${formatDay(getFutureDay(20))} at ${LOCATION}.`,
  })
  return account
}

test('main screens', { tag: '@main' }, async ({ app, capture }) => {
  await app.launchAs(await createAccount())
  await app.configurePhone({ notificationPermission: 'granted' })
  await capture('calendars', app.getRow(CALENDAR_NAME))
  await app.openRow(CALENDAR_NAME)
  await capture('calendarDetail', app.getButton('Calendar options'))
  await app.openRow(EVENT_TITLE)
  await capture('eventDetail', app.getButton('Delete event'))
  await app.tap('Edit')
  await capture('eventEditor', app.getField('Title'))
  await app.tap('Cancel')
  await app.tap('Close')
  await app.chooseCalendarOption('Share')
  await app.getButton(/^Remove /).scrollIntoViewIfNeeded()
  await capture('share', app.getButton(/^Remove /))
  await app.openTab('Scan')
  await capture('scan', app.getRow('Add to'))
  await app.openTab('Settings')
  await capture('settings', app.getRow('Account'))
  await app.openRow('Account')
  await capture('account', app.getButton('Delete account'))
  await app.openTab('Review')
  await capture('review', app.getButton(/, New event, /))
  await app.tap(/, New event, /)
  await capture('reviewDetail', app.getField('Title'))
})
