import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import {
  createCalendar,
  createErrorResponse,
  createEvent,
  createEventFields,
  createReview,
  createReviewDetail,
  createSourceItemDetail,
  createSourceSummary,
  createTestApp,
  pressButton,
  type TestApp,
} from '@/testing'
import type { ReviewDetail } from '@/types/api'

const HOLD_REASON = 'On hold: Free includes one calendar.'
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 }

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

const openDetail = async (review: ReviewDetail, app = createTestApp()) => {
  app.server
    .on('GET /reviews/{review_id}', review)
    .on('POST /reviews/{review_id}/approve', createReview({ state: 'approved' }))
    .on('POST /reviews/{review_id}/reject', createReview({ state: 'rejected' }))
  await app.launch()
  await app.navigate('ReviewDetail', { reviewId: review.id })
  await screen.findByRole('button', { name: /^(Approve|Done)$/ })
  return app
}

const editTitle = (title: string) => fireEvent.changeText(screen.getByLabelText('Title'), title)

const getApprovals = (app: TestApp) =>
  app.server.getRequests('POST /reviews/{review_id}/approve').map(({ body }) => body)

beforeEach(() => Dimensions.set({ window: PHONE_WINDOW }))

describe('a new event', () => {
  test('is approved with only the edited fields', async () => {
    const app = await openDetail(createReviewDetail())

    editTitle('Christmas Fair')
    await pressButton('Approve')

    expect(getApprovals(app)).toEqual([{ title: 'Christmas Fair' }])
  })

  test('closes with a confirmation and a haptic when approved', async () => {
    const app = await openDetail(createReviewDetail())
    editTitle('Christmas Fair')

    await pressButton('Approve')

    await screen.findByText('Added to Family')
    expect(app.getCurrentRoute()?.name).toBe('Calendars')
    expect(app.services.haptics.effects).toEqual(['success'])
  })

  test('can be rejected, with Undo', async () => {
    const app = await openDetail(createReviewDetail())

    await pressButton('Reject')

    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen()
    expect(app.server.getRequests('POST /reviews/{review_id}/reject')).toHaveLength(1)
  })

  test('is not approved without a title', async () => {
    const app = await openDetail(createReviewDetail())

    editTitle(' ')
    await pressButton('Approve')

    expect(screen.getByText('Enter a title')).toBeOnTheScreen()
    expect(getApprovals(app)).toEqual([])
  })

  test('is not approved offline', async () => {
    const app = await openDetail(createReviewDetail())
    await app.setConnected(false)

    await pressButton('Approve')

    expect(screen.getByText("You're offline")).toBeOnTheScreen()
  })

  test('asks before edits are discarded', async () => {
    const app = await openDetail(createReviewDetail())
    editTitle('Christmas Fair')

    await app.goBack()

    await waitFor(() => expect(app.services.dialogs.current?.title).toBe('Discard changes?'))
  })

  test('gives the reason that it was held', async () => {
    const reasons = [{ code: 'missing_time', message: 'No time given' }]

    await openDetail(createReviewDetail({ reasons }))

    expect(screen.getByText('No time given')).toBeOnTheScreen()
  })

  test('notes an overlap', async () => {
    await openDetail(createReviewDetail({ overlappingEvents: [dentist] }))

    expect(screen.getByText(/^Overlaps with Dentist check-up/)).toBeOnTheScreen()
  })

  test('drops the overlap note when the time is edited', async () => {
    await openDetail(createReviewDetail({ overlappingEvents: [dentist] }))

    fireEvent.changeText(screen.getByLabelText('Start time'), '19:00')

    expect(screen.queryByText(/^Overlaps/)).not.toBeOnTheScreen()
  })

  test('without a calendar goes to the chosen one', async () => {
    const app = await openDetail(createReviewDetail({ calendarId: null, canApprove: false }))

    await pressButton('Add to, Choose')
    fireEvent.press(await screen.findByRole('radio', { name: 'Family' }))
    await pressButton('Approve')

    expect(getApprovals(app)).toEqual([{ calendarId: 'calendar-1' }])
  })

  test('cannot be approved into a calendar on hold', async () => {
    const calendar = createCalendar({ status: 'on_hold', holdReason: HOLD_REASON, canEdit: false })

    await openDetail(createReviewDetail(), createTestApp({ calendars: [calendar] }))

    await screen.findByText(`Family can't be changed. ${HOLD_REASON}`)
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled()
  })
})

describe('an update', () => {
  test('shows the value that it replaces', async () => {
    await openDetail(update)

    expect(screen.getByText(/^was 3:40\spm$/)).toBeOnTheScreen()
  })

  test('is approved against the sequence that was shown', async () => {
    const app = await openDetail(update)

    await pressButton('Approve')

    expect(getApprovals(app)).toEqual([{ sequence: 3 }])
  })

  test("can be added as a new event, under the item's own title", async () => {
    const app = await openDetail(update)

    await pressButton('Add as new event')
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Your appointment')
    await pressButton('Approve')

    expect(getApprovals(app)).toEqual([{ asNewEvent: true }])
  })

  describe('of an event that someone else has changed', () => {
    const approveStaleUpdate = async () => {
      const app = await openDetail(update)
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
    await openDetail(cancellation)

    await screen.findByText('This cancels an event already in Family. Approving removes it.')
    expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen()
  })

  test('of one occurrence says so', async () => {
    const occurrenceDate = '2030-01-15'

    await openDetail({ ...cancellation, occurrenceDate, current: { ...dentist, occurrenceDate } })

    expect(screen.getByText(/^This cancels one date of a series/)).toBeOnTheScreen()
  })
})

describe('an item that is no longer pending', () => {
  test.each([
    ['approved', 'Already approved.'],
    ['rejected', 'Already rejected.'],
    ['expired', 'This item has expired.'],
  ] as const)('in state %s says "%s"', async (state, notice) => {
    await openDetail(createReviewDetail({ state }))

    expect(screen.getByText(notice)).toBeOnTheScreen()
  })

  test('replaces the form when a co-owner was faster', async () => {
    const app = await openDetail(createReviewDetail())
    app.server
      .on('POST /reviews/{review_id}/approve', createErrorResponse(409))
      .on('GET /reviews/{review_id}', createReviewDetail({ state: 'approved' }))

    await pressButton('Approve')

    expect(await screen.findByText('Already approved.')).toBeOnTheScreen()
  })
})

describe('the original', () => {
  const filler = 'The school office is open every day.\n'.repeat(5_000)
  const bodyText = `Dear parents,\n${filler}The fair is on 23 January.\n${filler}Kind regards`
  const start = bodyText.indexOf('23 January')
  const longEmail = createReviewDetail({
    original: { bodyText, pages: [] },
    evidence: [{ field: 'time', span: { start, end: start + 10 }, box: null }],
  })

  const pages = [0, 1].map(index => ({ path: `/media?page=${index}`, width: 1200, height: 1600 }))
  const box = { pageIndex: 1, left: 0.1, top: 0.5, width: 0.4, height: 0.03 }
  const pdf = createReviewDetail({
    source: createSourceSummary({ kind: 'pdf' }),
    original: { bodyText: null, pages },
    evidence: [{ field: 'time', span: null, box }],
  })
  const layOutPage = () =>
    act(async () =>
      fireEvent(screen.getByTestId('page-viewer'), 'layout', {
        nativeEvent: { layout: { width: 358, height: 270 } },
      }),
    )

  test('of a long email is shown around its evidence', async () => {
    await openDetail(longEmail)

    expect(screen.getByTestId('evidence-span-time')).toHaveTextContent('23 January')
    expect(screen.queryByText(/Dear parents/)).not.toBeOnTheScreen()
  })

  test('opens in full at its evidence, without rendering all of it', async () => {
    const app = await openDetail(longEmail)
    const item = createSourceItemDetail({ kind: 'email', original: { bodyText, pages: [] } })
    app.server.on('GET /source-items/{source_item_id}', item)

    await pressButton('Show whole email')

    await screen.findByRole('button', { name: 'Show earlier text' })
    expect(screen.getByTestId('evidence-span-time')).toHaveTextContent('23 January')
    expect(screen.queryByText(/Kind regards/)).not.toBeOnTheScreen()
  })

  test('is shown in full beside the fields in a wide window', async () => {
    Dimensions.set({ window: { ...PHONE_WINDOW, width: 1024 } })

    await openDetail(longEmail)

    expect(screen.getByRole('button', { name: 'Show earlier text' })).toBeOnTheScreen()
    expect(screen.getByLabelText('Title')).toBeOnTheScreen()
  })

  test('of a PDF opens on the page with the evidence', async () => {
    await openDetail(pdf)

    await layOutPage()

    expect(await screen.findByLabelText('Original, page 2 of 2')).toBeOnTheScreen()
    expect(screen.getByTestId('evidence-box-time')).toBeOnTheScreen()
  })

  test("of a PDF keeps a page's boxes off the other pages", async () => {
    await openDetail(pdf)
    await layOutPage()

    await pressButton('Previous page')

    await screen.findByLabelText('Original, page 1 of 2')
    expect(screen.queryByTestId('evidence-box-time')).not.toBeOnTheScreen()
  })

  test('can be loaded again after a failure', async () => {
    const app = await openDetail(pdf)
    jest.spyOn(app.services.imageLoader, 'loadImage').mockRejectedValueOnce(new Error('500'))
    await layOutPage()

    await pressButton('Retry')

    expect(await screen.findByLabelText('Original, page 2 of 2')).toBeOnTheScreen()
  })
})
