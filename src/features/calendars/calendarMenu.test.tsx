import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import {
  createCalendar,
  createMe,
  createPage,
  createTestApp,
  openCalendar,
  pressButton,
} from '@/testing'
import type { Calendar } from '@/types/api'

const HOLD_REASON =
  'On hold: Free includes one calendar. Upgrade or pick which calendar stays active.'
const ON_HOLD = {
  status: 'on_hold',
  canEdit: false,
  holdReason: HOLD_REASON,
  readOnlyReason: HOLD_REASON,
} as const
const SHARED = { role: 'co_owner', memberId: 'member-1', isDefault: false } as const

const openDetail = (overrides: Partial<Calendar> = {}) =>
  openCalendar(createTestApp({ calendars: [createCalendar(overrides)] }))

const openMenu = async (overrides: Partial<Calendar> = {}) => {
  const app = await openDetail(overrides)
  await pressButton('Calendar options')
  return app
}

describe('menu', () => {
  test.each([
    ['an owner', {}, ['Rename', 'Set as default', 'Share', 'Delete', 'Cancel']],
    ['a co-owner', SHARED, ['Set as default', 'Leave', 'Cancel']],
  ])('%s has the actions of that role', async (_, overrides, expected) => {
    const app = await openMenu(overrides)

    expect(app.services.dialogs.current?.buttons.map(({ label }) => label)).toEqual(expected)
  })

  test('Rename saves the new name', async () => {
    const app = await openMenu()
    app.server.on('PATCH /calendars/{calendar_id}', createCalendar({ name: 'Home' }))
    await app.chooseDialogButton('Rename')
    fireEvent.changeText(screen.getByLabelText('Name'), 'Home')

    await pressButton('Save')

    expect(app.server.getRequests('PATCH /calendars/{calendar_id}')[0]?.body?.name).toBe('Home')
  })

  test('Set as default changes the account', async () => {
    const app = await openMenu({ isDefault: false })
    app.server.on('PATCH /me', createMe())

    await app.chooseDialogButton('Set as default')

    await screen.findByText('Forwarded emails now go to Family')
    expect(app.server.getRequests('PATCH /me')[0]?.body).toEqual({
      defaultCalendarId: 'calendar-1',
    })
  })

  test('a co-owner is warned that others will see forwarded emails', async () => {
    const app = await openMenu(SHARED)

    await app.chooseDialogButton('Set as default')

    expect(app.services.dialogs.current?.message).toMatch(/Everyone who shares it/)
  })

  test('Share opens the Share screen', async () => {
    const app = await openMenu()

    await app.chooseDialogButton('Share')

    expect(app.getCurrentRoute()?.name).toBe('Share')
  })

  test('a confirmed Delete returns to a list without the calendar', async () => {
    const app = await openMenu()
    app.server.on('DELETE /calendars/{calendar_id}').on('GET /calendars', createPage())
    await app.chooseDialogButton('Delete')

    await app.chooseDialogButton('Delete')

    expect(await screen.findByText('No calendars yet — create one')).toBeOnTheScreen()
  })

  test('a cancelled Delete sends nothing', async () => {
    const app = await openMenu()
    app.server.on('DELETE /calendars/{calendar_id}')
    await app.chooseDialogButton('Delete')

    await app.chooseDialogButton('Cancel')

    expect(app.server.getRequests('DELETE /calendars/{calendar_id}')).toEqual([])
  })

  test('Leave deletes the membership', async () => {
    const route = 'DELETE /calendars/{calendar_id}/members/{member_id}'
    const app = await openMenu(SHARED)
    app.server.on(route)
    await app.chooseDialogButton('Leave')

    await app.chooseDialogButton('Leave')

    await waitFor(() => expect(app.getCurrentRoute()?.name).toBe('Calendars'))
    expect(app.server.getRequests(route)[0]?.params.member_id).toBe('member-1')
  })
})

describe('on hold', () => {
  test('the reason replaces New event', async () => {
    await openDetail(ON_HOLD)

    expect(screen.getByText(HOLD_REASON)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'New event' })).toBeNull()
  })

  test('Upgrade opens with the hold as its reason', async () => {
    const app = await openDetail(ON_HOLD)

    await pressButton('Upgrade')

    expect(app.getCurrentRoute()).toMatchObject({ name: 'Upgrade', params: { reason: 'hold' } })
  })

  test('Keep this one makes it editable', async () => {
    const app = await openDetail(ON_HOLD)
    app.server
      .on('POST /calendars/{calendar_id}/activate', createCalendar())
      .on('GET /calendars', createPage([createCalendar()]))
    await pressButton('Keep this one')

    await app.chooseDialogButton('Keep active')

    expect(await screen.findByRole('button', { name: 'New event' })).toBeOnTheScreen()
  })

  test('a read-only co-owner gets the reason and no way to end it', async () => {
    const readOnlyReason = 'Read-only: the owner’s Plus has ended.'

    await openDetail({ ...ON_HOLD, ...SHARED, readOnlyReason })

    expect(screen.getByText(readOnlyReason)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull()
  })
})

test('offline, New event is blocked', async () => {
  const app = await openDetail()
  await app.setConnected(false)

  await pressButton('New event')

  expect(screen.getByText("You're offline")).toBeOnTheScreen()
  expect(app.getCurrentRoute()?.name).toBe('CalendarDetail')
})
