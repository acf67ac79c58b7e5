import { Account } from '../../support/Account'
import { getFutureDay, toApiDate, toApiTime } from '../../support/dates'

// Scenarios run in parallel, so they only read the seeded accounts. One that writes makes its own.
export const SEEDED = {
  plus: { email: 'plus@example.com' },
  free: { email: 'free@example.com' },
  partner: { email: 'partner@example.com' },
  lapsed: { email: 'lapsed@example.com' },
}

export const DENTIST_DAY = getFutureDay(2)

/** An account whose one calendar, Family, has a timed event and an event of several days. */
export const createFamily = async (options: Parameters<typeof Account.create>[0]) => {
  const account = await Account.create(options)
  const calendar = await account.createCalendar('Family')
  const dentist = await account.createEvent(calendar, {
    title: 'Dentist check-up',
    start: toApiTime(DENTIST_DAY, '15:40'),
    location: '14 Bridge Street',
  })
  await account.createEvent(calendar, {
    title: 'Camping weekend',
    start: toApiDate(getFutureDay(5)),
    end: toApiDate(getFutureDay(8)),
    location: 'Fernwood Campsite',
  })
  return { account, calendar, dentist }
}

/** A co-owner of Family whose owner's Plus has lapsed. */
export const createReadOnlyCoOwner = async () => {
  const { account: owner, calendar } = await createFamily({ tier: 'plus' })
  const coOwner = await Account.create({ tier: 'free' })
  await owner.addCoOwner(calendar, coOwner)
  await owner.expirePlus()
  return coOwner
}
