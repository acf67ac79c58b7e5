// The skeleton, error and offline states of each screen that loads.
import { Account } from '../support/Account'
import type { App } from '../support/App'
import { SEEDED } from './support/accounts'
import { expect, test, waitUntilLoaded } from './support/fixtures'
import { failRequests, failWithServerError, stallRequests } from './support/interception'

const loadSeededIds = async () => {
  const account = await Account.signIn(SEEDED.plus.email)
  const [calendar] = await account.listCalendars()
  const [review] = await account.listReviews()
  return {
    calendarId: calendar!.id,
    eventId: calendar!.upcomingEvents[0]!.id,
    reviewId: review!.id,
    sourceItemId: review!.sourceItemId,
  }
}

type OpenScreen = (app: App, ids: Awaited<ReturnType<typeof loadSeededIds>>) => Promise<void>

const SCREENS: Record<string, OpenScreen> = {
  calendars: app => app.openTab('Calendars'),
  review: app => app.openTab('Review'),
  scan: app => app.openTab('Scan'),
  settings: app => app.openTab('Settings'),
  account: async app => {
    await app.openTab('Settings')
    await app.openRow('Account')
  },
  search: async app => {
    await app.navigate('Tabs', { screen: 'CalendarsTab', params: { screen: 'Search' } })
    await app.getField('Search events').fill('hall')
  },
  calendarDetail: (app, { calendarId }) =>
    app.navigate('Tabs', {
      screen: 'CalendarsTab',
      params: { screen: 'CalendarDetail', params: { calendarId } },
    }),
  share: (app, { calendarId }) =>
    app.navigate('Tabs', {
      screen: 'CalendarsTab',
      params: { screen: 'Share', params: { calendarId } },
    }),
  eventDetail: (app, { eventId }) => app.navigate('EventDetail', { eventId }),
  eventEditor: (app, { eventId }) => app.navigate('EventEditor', { eventId }),
  reviewDetail: (app, { reviewId }) => app.navigate('ReviewDetail', { reviewId }),
  original: (app, { sourceItemId }) => app.navigate('Original', { sourceItemId }),
}

/** Signs in, and discards the cached responses at every later launch. */
const signInWithoutCache = async (app: App) => {
  await app.launchAs(SEEDED.plus)
  await app.page.addInitScript(() =>
    Object.keys(localStorage)
      .filter(key => key.endsWith('/resources'))
      .forEach(key => localStorage.removeItem(key)),
  )
}

for (const [name, openScreen] of Object.entries(SCREENS)) {
  test(name, async ({ app, capture }) => {
    const ids = await loadSeededIds()
    const skeleton = app.page.getByRole('progressbar', { name: 'Loading' })
    await signInWithoutCache(app)
    const answerRequests = await stallRequests(app.page, '/**')
    await app.launch()
    await app.getTab('Calendars').waitFor()
    await openScreen(app, ids)
    await capture(`${name}-loading`, skeleton, { isLoading: true })

    const stopFailing = await failRequests(app.page, '/**')
    await answerRequests(failWithServerError)
    await capture(`${name}-error`, app.getButton('Retry'))

    await stopFailing()
    await app.returnToForeground()
    await expect(app.getButton('Retry').or(skeleton)).toHaveCount(0)
    await waitUntilLoaded(app.page)
    await app.configurePhone({ isOffline: true })
    await capture(`${name}-offline`, app.getText('Offline'))
  })
}

test('offline with nothing cached', async ({ app, capture }) => {
  await signInWithoutCache(app)
  await app.configurePhone({ isOffline: true })
  await app.launch()
  await capture('calendars-offline-uncached', app.getButton('Retry'))
})
