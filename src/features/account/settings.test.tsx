import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Switch } from 'react-native'
import {
  acceptAccountChange,
  createCalendar,
  createErrorResponse,
  createFreeMe,
  createMe,
  createPage,
  createTestApp,
  pressButton,
  SESSION_TOKEN,
  type TestApp,
} from '@/testing'

const openSettings = async (app = createTestApp()) => {
  await app.launch()
  await app.navigate('Tabs', { screen: 'SettingsTab' })
  await screen.findByText('Forward emails to')
  return app
}

const getSavedChanges = (app: TestApp) =>
  app.server.getRequests('PATCH /me').map(({ body }) => body)

describe('plan', () => {
  test('Free shows the meter and its reset date', async () => {
    await openSettings(createTestApp({ me: createFreeMe({ emailsProcessed: 12 }) }))

    expect(screen.getByText('12 / 25')).toBeOnTheScreen()
    expect(screen.getByText(/Resets on 1 February/)).toBeOnTheScreen()
  })

  test('Free at the limit says that emails are not read', async () => {
    await openSettings(createTestApp({ me: createFreeMe({ emailsProcessed: 25 }) }))

    expect(screen.getByText('25 / 25')).toBeOnTheScreen()
    expect(screen.getByText(/Monthly limit reached/)).toBeOnTheScreen()
  })

  test('Plus has no limit and no upgrade', async () => {
    await openSettings()

    expect(screen.getByText('No monthly limit')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Upgrade to Plus' })).not.toBeOnTheScreen()
  })

  test('upgrading at the limit gives that reason', async () => {
    await openSettings(createTestApp({ me: createFreeMe({ emailsProcessed: 25 }) }))

    await pressButton('Upgrade to Plus')

    expect(await screen.findByText(/You’ve used this month’s emails/)).toBeOnTheScreen()
  })
})

describe('preferences', () => {
  const school = createCalendar({ id: 'calendar-2', name: 'School', isDefault: false })

  test('choosing a default calendar saves and shows it', async () => {
    const app = await openSettings(createTestApp({ calendars: [createCalendar(), school] }))
    acceptAccountChange(app, createMe({ defaultCalendarId: school.id }))
    await pressButton('Default calendar, Family')

    fireEvent.press(await screen.findByRole('radio', { name: 'School' }))

    expect(await screen.findByLabelText('Default calendar, School')).toBeOnTheScreen()
    expect(getSavedChanges(app)).toEqual([{ defaultCalendarId: school.id }])
  })

  test('a calendar on hold cannot become the default', async () => {
    const heldSchool = { ...school, status: 'on_hold', canEdit: false } as const
    await openSettings(createTestApp({ calendars: [createCalendar(), heldSchool] }))

    await pressButton('Default calendar, Family')

    expect(await screen.findByRole('radio', { name: 'School, On hold' })).toBeDisabled()
  })

  test('a time zone is found by its city and saved', async () => {
    const app = await openSettings()
    app.server.on('GET /timezones', createPage(['America/New_York', 'Europe/London']))
    acceptAccountChange(app, createMe({ timezone: 'America/New_York' }))
    await pressButton('Time zone, London')
    fireEvent.changeText(await screen.findByLabelText('Search cities'), 'new york')

    fireEvent.press(await screen.findByRole('radio', { name: 'New York, America' }))

    expect(await screen.findByLabelText('Time zone, New York')).toBeOnTheScreen()
    expect(getSavedChanges(app)).toEqual([{ timezone: 'America/New_York' }])
  })

  test('month first is saved as a locale with that order', async () => {
    const app = await openSettings()
    acceptAccountChange(app, createMe({ dateOrder: 'month_first' }))
    await pressButton('Date order, Day first')

    fireEvent.press(await screen.findByRole('radio', { name: /Month first/ }))

    expect(await screen.findByLabelText('Date order, Month first')).toBeOnTheScreen()
    expect(getSavedChanges(app)).toEqual([{ locale: 'en-US' }])
  })

  test('a failed change is shown and the switch goes back', async () => {
    const app = await openSettings()
    app.server.on('PATCH /me', createErrorResponse(503, { message: 'Try again later' }))

    fireEvent(screen.getByLabelText('Notifications'), 'valueChange', false)

    expect(await screen.findByText('Try again later')).toBeOnTheScreen()
    expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true)
  })

  test('offline, a preference cannot be changed', async () => {
    const app = await openSettings()
    await app.setConnected(false)

    await pressButton('Date order, Day first')

    expect(screen.getByText("You're offline")).toBeOnTheScreen()
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen()
  })
})

test('the forwarding address can be copied', async () => {
  const app = await openSettings()

  await pressButton(/Copy address/)

  expect(app.services.clipboard.text).toBe(app.me.inboundAddress)
  expect(screen.getByText('Address copied')).toBeOnTheScreen()
})

test('Sign out stays available when the account cannot be loaded', async () => {
  const app = createTestApp()
  app.server.on('GET /me', createErrorResponse(500))
  await app.launch()

  await app.navigate('Tabs', { screen: 'SettingsTab' })

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled()
})

describe('account', () => {
  const openAccount = async () => {
    const app = await openSettings()
    await pressButton('Account, sam@example.com')
    return app
  }

  test('resetting the address shows the new one', async () => {
    const app = await openAccount()
    const me = createMe({ inboundAddress: 'new@in.example.com' })
    app.server.on('POST /me/inbound-address', me).on('GET /me', me)
    await pressButton('Reset address')

    await app.chooseDialogButton('Reset address')

    expect(await screen.findByLabelText('new@in.example.com')).toBeOnTheScreen()
  })

  test("export offers the account's archive in the share sheet", async () => {
    const app = await openAccount()

    await pressButton('Export my data')

    await waitFor(() =>
      expect(app.services.shareSheet.sharedDownloads).toMatchObject([
        {
          url: 'https://calendar.example.com/me/export',
          headers: { Authorization: `Bearer ${SESSION_TOKEN}` },
        },
      ]),
    )
  })

  test('a failed export is shown', async () => {
    const app = await openAccount()
    app.services.shareSheet.shareDownload = () => Promise.reject(new Error('status=429'))

    await pressButton('Export my data')

    expect(await screen.findByText(/couldn’t be exported/)).toBeOnTheScreen()
  })
})
