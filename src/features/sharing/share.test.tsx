import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { subHours } from 'date-fns'
import { Platform } from 'react-native'
import {
  createCalendar,
  createErrorResponse,
  createFreeMe,
  createMember,
  createPage,
  createTestApp,
  pressButton,
} from '@/testing'
import type { Member } from '@/types/api'

const FEED_URL = 'https://calendar.example.com/feed/kT9xQ2v.ics'

const openShare = async (members: Member[] = [], app = createTestApp()) => {
  app.server.on('GET /calendars/{calendar_id}/members', createPage(members))
  await app.launch()
  await app.navigate('Tabs', {
    screen: 'CalendarsTab',
    params: { screen: 'Share', params: { calendarId: 'calendar-1' } },
  })
  await screen.findByRole('button', { name: /Invite by email/ })
  return app
}

describe('feed', () => {
  test('Copy puts the link on the clipboard', async () => {
    const app = await openShare()

    await pressButton('Copy')

    expect(app.services.clipboard.text).toBe(FEED_URL)
    expect(screen.getByText('Link copied')).toBeOnTheScreen()
  })

  test('Share offers the link, also offline', async () => {
    const app = await openShare()
    await app.setConnected(false)

    await pressButton('Share')

    await waitFor(() => expect(app.services.shareSheet.sharedTexts).toEqual([FEED_URL]))
  })

  test('a calendar app is opened with its subscription link', async () => {
    const app = await openShare()

    await pressButton('Add to Google Calendar, Can take up to a day to refresh')

    expect(app.services.links.openedUrls).toEqual([expect.stringMatching(/google.*kT9xQ2v/)])
  })

  test('Apple Calendar is offered on iOS only', async () => {
    await openShare()

    const appleRow = screen.queryByRole('button', { name: 'Add to Apple Calendar' })

    expect(appleRow !== null).toBe(Platform.OS === 'ios')
  })

  test('a link that no app opens suggests copying', async () => {
    const app = await openShare()
    app.services.links.openUrl = () => Promise.reject(new Error('No handler'))

    await pressButton('Add to Outlook')

    expect(await screen.findByText(/Copy the link instead/)).toBeOnTheScreen()
  })

  test('Reset link shows the new link after confirmation', async () => {
    const app = await openShare()
    const calendar = createCalendar({ feedUrl: 'https://calendar.example.com/feed/new.ics' })
    app.server
      .on('POST /calendars/{calendar_id}/feed-token', calendar)
      .on('GET /calendars', createPage([calendar]))
    await pressButton('Reset link')

    await app.chooseDialogButton('Reset link')

    expect(await screen.findByText(calendar.feedUrl!)).toBeOnTheScreen()
    expect(app.server.getRequests('POST /calendars/{calendar_id}/feed-token')).toHaveLength(1)
  })

  test('offline, Reset link asks nothing and says why', async () => {
    const app = await openShare()
    await app.setConnected(false)

    await pressButton('Reset link')

    expect(screen.getByText("You're offline")).toBeOnTheScreen()
    expect(app.services.dialogs.current).toBeUndefined()
  })
})

describe('co-owners', () => {
  const invite = async (email: string) => {
    await pressButton('Invite by email')
    fireEvent.changeText(await screen.findByLabelText('Email'), email)
    await pressButton('Send invitation')
  }

  test.each([
    ['Can add and update events', createMember()],
    ['Read-only until Plus returns', createMember({ canEdit: false })],
    [
      'Invited 2 days ago',
      createMember({ state: 'invited', invitedAt: subHours(new Date(), 50).toISOString() }),
    ],
  ])('a member is described as "%s"', async (expectedText, member) => {
    await openShare([member])

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  test('an invitation adds the address to the list', async () => {
    const app = await openShare()
    app.server.on('POST /calendars/{calendar_id}/members', ({ body }) => {
      const member = createMember({ inviteEmail: body.email, state: 'invited' })
      app.server.on('GET /calendars/{calendar_id}/members', createPage([member]))
      return member
    })

    await invite(' gran@example.com ')

    expect(await screen.findByLabelText('Remove gran@example.com')).toBeOnTheScreen()
  })

  test('a refused invitation shows the reason and keeps the address', async () => {
    const app = await openShare()
    const message = 'Enter a valid email address'
    app.server.on('POST /calendars/{calendar_id}/members', createErrorResponse(422, { message }))

    await invite('gran@')

    expect(await screen.findByRole('alert')).toHaveTextContent(message)
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('gran@')
  })

  test('on Free, inviting opens Upgrade', async () => {
    const app = await openShare([], createTestApp({ me: createFreeMe() }))

    fireEvent.press(await screen.findByRole('button', { name: 'Invite by email, needs Plus' }))

    expect(app.getCurrentRoute()).toMatchObject({ name: 'Upgrade', params: { reason: 'coOwners' } })
  })

  test('Remove takes a co-owner off the list after confirmation', async () => {
    const app = await openShare([createMember()])
    app.server.on('DELETE /calendars/{calendar_id}/members/{member_id}', () => {
      app.server.on('GET /calendars/{calendar_id}/members', createPage())
    })
    await pressButton('Remove partner@example.com')

    await app.chooseDialogButton('Remove')

    await waitFor(() =>
      expect(screen.queryByLabelText('partner@example.com')).not.toBeOnTheScreen(),
    )
  })
})
