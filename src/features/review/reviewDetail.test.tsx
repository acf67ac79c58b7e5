import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import {
  createCalendar,
  createErrorResponse,
  createEvent,
  createEventFields,
  createReview,
  createReviewDetail,
  createTestApp,
  pressButton,
  type TestApp,
} from '@/testing'
import { openReviewDetail } from '@/testing/reviewSteps'

const HOLD_REASON = 'On hold: Free includes one calendar.'

const dentist = createEvent({
  title: 'Dentist check-up',
  start: '2030-01-15T15:40:00Z',
  end: '2030-01-15T16:40:00Z',
  sequence: 3,
})
const movedTimes = { start: '2030-01-15T16:20:00Z', end: '2030-01-15T17:20:00Z' }
const update = createReviewDetail({
  kind: 'update',
  targetEventId: dentist.id,
  current: dentist,
  proposed: createEventFields({ title: dentist.title, ...movedTimes }),
  extracted: createEventFields({ title: 'Your appointment', ...movedTimes }),
  changedFields: ['start', 'end'],
})

const occurrenceDate = '2030-01-15'
const occurrenceUpdate = { ...update, occurrenceDate, current: { ...dentist, occurrenceDate } }

const editTitle = (title: string) => fireEvent.changeText(screen.getByLabelText('Title'), title)

const getApprovals = (app: TestApp) =>
  app.server.getRequests('POST /reviews/{review_id}/approve').map(({ body }) => body)

describe('a new event', () => {
  test('is approved with only the edited fields', async () => {
    const app = await openReviewDetail(createReviewDetail())

    editTitle('Christmas Fair')
    await pressButton('Approve')

    expect(getApprovals(app)).toEqual([{ title: 'Christmas Fair' }])
  })

  test('closes with a confirmation and a haptic when approved', async () => {
    const app = await openReviewDetail(createReviewDetail())
    editTitle('Christmas Fair')

    await pressButton('Approve')

    await screen.findByText('Added to Family')
    expect(app.getCurrentRoute()?.name).toBe('Calendars')
    expect(app.services.haptics.effects).toEqual(['success'])
  })

  test('can be rejected, with Undo', async () => {
    const app = await openReviewDetail(createReviewDetail())

    await pressButton('Reject')

    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen()
    expect(app.server.getRequests('POST /reviews/{review_id}/reject')).toHaveLength(1)
  })

  test('is not approved without a title', async () => {
    const app = await openReviewDetail(createReviewDetail())

    editTitle(' ')
    await pressButton('Approve')

    expect(screen.getByText('Enter a title')).toBeOnTheScreen()
    expect(getApprovals(app)).toEqual([])
  })

  test("shows the server's refusal of a field that has no row", async () => {
    const message = 'Choose a time zone'
    const refusal = createErrorResponse(422, { message, fields: { timezone: message } })
    const app = await openReviewDetail(createReviewDetail())
    app.server.on('POST /reviews/{review_id}/approve', refusal)

    await pressButton('Approve')

    expect(await screen.findByText(message)).toBeOnTheScreen()
  })

  test('is not approved offline', async () => {
    const app = await openReviewDetail(createReviewDetail())
    await app.setConnected(false)

    await pressButton('Approve')

    expect(screen.getByText("You're offline")).toBeOnTheScreen()
  })

  test('asks before edits are discarded', async () => {
    const app = await openReviewDetail(createReviewDetail())
    editTitle('Christmas Fair')

    await app.goBack()

    await waitFor(() => expect(app.services.dialogs.current?.title).toBe('Discard changes?'))
  })

  test('gives the reason that it was held', async () => {
    const reasons = [{ code: 'missing_time', message: 'No time given' }]

    await openReviewDetail(createReviewDetail({ reasons }))

    expect(screen.getByText('No time given')).toBeOnTheScreen()
  })

  test('notes an overlap', async () => {
    await openReviewDetail(createReviewDetail({ overlappingEvents: [dentist] }))

    expect(screen.getByText(/^Overlaps with Dentist check-up/)).toBeOnTheScreen()
  })

  test('drops the overlap note when the time is edited', async () => {
    await openReviewDetail(createReviewDetail({ overlappingEvents: [dentist] }))

    fireEvent.changeText(screen.getByLabelText('Start time'), '19:00')

    expect(screen.queryByText(/^Overlaps/)).not.toBeOnTheScreen()
  })

  test('without a calendar goes to the chosen one', async () => {
    const app = await openReviewDetail(createReviewDetail({ calendarId: null, canApprove: false }))

    await pressButton('Add to, Choose')
    fireEvent.press(await screen.findByRole('radio', { name: 'Family' }))
    await pressButton('Approve')

    expect(getApprovals(app)).toEqual([{ calendarId: 'calendar-1' }])
  })

  test('cannot be approved into a calendar on hold', async () => {
    const calendar = createCalendar({ status: 'on_hold', holdReason: HOLD_REASON, canEdit: false })

    await openReviewDetail(createReviewDetail(), { app: createTestApp({ calendars: [calendar] }) })

    await screen.findByText(`Family can’t be changed. ${HOLD_REASON}`)
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled()
  })
})

describe('an update', () => {
  test('shows the value that it replaces', async () => {
    await openReviewDetail(update)

    expect(screen.getByText(/^was 3:40\spm$/)).toBeOnTheScreen()
  })

  test('is approved against the sequence that was shown', async () => {
    const app = await openReviewDetail(update)

    await pressButton('Approve')

    expect(getApprovals(app)).toEqual([{ sequence: 3 }])
  })

  test("can be added as a new event, under the item's own title", async () => {
    const app = await openReviewDetail(update)

    await pressButton('Add as new event')
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Your appointment')
    await pressButton('Approve')

    expect(getApprovals(app)).toEqual([{ asNewEvent: true }])
  })

  test('of one occurrence drops a repeat that was chosen for the new event', async () => {
    const app = await openReviewDetail(occurrenceUpdate)
    await pressButton('Add as new event')
    await pressButton(/^Repeat/)
    fireEvent.press(await screen.findByRole('radio', { name: /^Every day/ }))

    await pressButton('Update the existing event')
    await pressButton('Approve')

    expect(getApprovals(app)).toEqual([{ sequence: 3 }])
  })

  test('is confirmed as added when its event was deleted in the meantime', async () => {
    const app = await openReviewDetail(update)
    const approvedReview = createReview({ kind: 'new', state: 'approved' })
    app.server.on('POST /reviews/{review_id}/approve', approvedReview)

    await pressButton('Approve')

    expect(await screen.findByText('Added to Family')).toBeOnTheScreen()
  })

  describe('of an event that someone else has changed', () => {
    const approveStaleUpdate = async () => {
      const app = await openReviewDetail(update)
      editTitle('Dentist with Sam')
      app.server
        .on(
          'POST /reviews/{review_id}/approve',
          createErrorResponse(409, { code: 'stale_sequence' }),
        )
        .on('GET /reviews/{review_id}', {
          ...update,
          current: { ...dentist, location: 'New surgery', sequence: 4 },
          proposed: { ...update.proposed, location: 'New surgery' },
        })
      await pressButton('Approve')
      await screen.findByDisplayValue('New surgery')
      return app
    }

    test("keeps the user's edit beside the other change", async () => {
      await approveStaleUpdate()

      expect(screen.getByText(/^Someone has just changed this event/)).toBeOnTheScreen()
      expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist with Sam')
    })

    test('is approved again with the new sequence', async () => {
      const app = await approveStaleUpdate()

      await pressButton('Approve')

      expect(getApprovals(app)[1]).toEqual({ title: 'Dentist with Sam', sequence: 4 })
    })
  })
})

describe('a cancellation', () => {
  const cancellation = { ...update, isCancellation: true }

  test('says what approval does, and has no form', async () => {
    await openReviewDetail(cancellation)

    await screen.findByText('This cancels an event already in Family. Approving removes it.')
    expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen()
  })

  test('of one occurrence says so', async () => {
    await openReviewDetail({ ...occurrenceUpdate, isCancellation: true })

    expect(screen.getByText(/^This cancels one date of a series/)).toBeOnTheScreen()
  })
})

describe('an item that is no longer pending', () => {
  test.each([
    ['approved', 'Already approved.'],
    ['rejected', 'Already rejected.'],
    ['expired', 'This item has expired.'],
  ] as const)('in state %s says "%s"', async (state, notice) => {
    await openReviewDetail(createReviewDetail({ state }))

    expect(screen.getByText(notice)).toBeOnTheScreen()
  })

  test('is added manually to its own calendar after it has expired', async () => {
    const review = createReviewDetail({ state: 'expired', calendarId: 'calendar-2' })
    const app = await openReviewDetail(review)

    await pressButton('Add manually')

    expect(app.getCurrentRoute()?.params).toMatchObject({ calendarId: 'calendar-2' })
  })

  test('replaces the form when a co-owner was faster', async () => {
    const app = await openReviewDetail(createReviewDetail())
    app.server
      .on('POST /reviews/{review_id}/approve', createErrorResponse(409))
      .on('GET /reviews/{review_id}', createReviewDetail({ state: 'approved' }))

    await pressButton('Approve')

    expect(await screen.findByText('Already approved.')).toBeOnTheScreen()
  })
})
