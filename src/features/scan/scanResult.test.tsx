import { act, screen, waitFor } from '@testing-library/react-native'
import {
  createDeferred,
  createErrorResponse,
  createEventFields,
  createOutcome,
  createReview,
  createReviewDetail,
  createReviewPage,
  createScanResult,
  createSourceItemDetail,
  pressButton,
} from '@/testing'
import { layOutPageViewer } from '@/testing/reviewSteps'
import { createScanApp, openScan } from '@/testing/scanSteps'

const heldOutcome = createOutcome({
  id: 'outcome-2',
  kind: 'review',
  message: 'Waiting in Review',
  fields: createEventFields({ title: 'Book swap' }),
  eventId: null,
  reviewId: 'review-1',
})

const mixedItem = createSourceItemDetail({ outcomes: [heldOutcome, createOutcome()] })

describe('a running scan', () => {
  const startUpload = async () => {
    const app = createScanApp()
    const response = createDeferred<Response>()
    app.services.uploader.respond = () => response.promise
    await openScan(app)
    await pressButton('Photo library')
    await screen.findByText('Uploading…')
    const reportProgress = (fraction: number) =>
      act(() => app.services.uploader.requests[0]?.onProgress?.(fraction))
    const finish = () => response.resolve(new Response(JSON.stringify(createScanResult())))
    return { reportProgress, finish }
  }

  test('shows its upload progress', async () => {
    const { reportProgress } = await startUpload()

    reportProgress(0.4)

    expect(screen.getByLabelText('Upload progress')).toHaveAccessibilityValue({ now: 40 })
  })

  test('shows that it is being read once it is fully sent', async () => {
    const { reportProgress } = await startUpload()

    reportProgress(1)

    expect(screen.getByText('Reading…')).toBeOnTheScreen()
  })

  test('still offers Undo after it was sent to the background', async () => {
    const { finish } = await startUpload()
    await pressButton('Continue in background')

    finish()

    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen()
  })

  test('is polled until the server has read it', async () => {
    const app = createScanApp()
    const replies = [createSourceItemDetail({ status: 'processing', outcomes: [] })]
    app.server
      .on('POST /scan', createScanResult({ status: 'processing' }))
      .on('GET /source-items/{source_item_id}', () => replies.shift() ?? createSourceItemDetail())
    await openScan(app)

    await pressButton('Photo library')

    expect(await screen.findByText('Added to Family')).toBeOnTheScreen()
  })
})

describe('the result', () => {
  const scanItem = async (
    item = createSourceItemDetail(),
    reviewsReply: ReturnType<typeof createReviewPage> | Response = createReviewPage([
      createReview(),
    ]),
  ) => {
    const app = createScanApp()
    app.server
      .on('GET /source-items/{source_item_id}', item)
      .on('POST /scan', () => {
        app.server.on('GET /reviews', reviewsReply)
        return createScanResult()
      })
      .on('GET /reviews/{review_id}', createReviewDetail())
    await openScan(app)
    await pressButton('Photo library')
    return app
  }

  test('shows the added event with its location', async () => {
    await scanItem()

    expect(await screen.findByText('Oakfield Village Hall')).toBeOnTheScreen()
  })

  test('is removed by Undo', async () => {
    const app = await scanItem()

    await pressButton('Undo')

    expect(await screen.findByText(/^Undone\. /)).toBeOnTheScreen()
    expect(screen.queryByText('Winter Fair')).not.toBeOnTheScreen()
    expect(app.server.getRequests('POST /source-items/{source_item_id}/undo')).toHaveLength(1)
  })

  test('stays when Undo fails', async () => {
    const app = await scanItem()
    app.server.on('POST /source-items/{source_item_id}/undo', createErrorResponse(500))

    await pressButton('Undo')

    await screen.findByText('Request failed')
    expect(screen.getByText('Winter Fair')).toBeOnTheScreen()
  })

  test('opens Review Detail when its one event is held', async () => {
    const app = await scanItem(createSourceItemDetail({ outcomes: [heldOutcome] }))

    await waitFor(() =>
      expect(app.getCurrentRoute()).toMatchObject({
        name: 'ReviewDetail',
        params: { reviewId: 'review-1' },
      }),
    )
  })

  test('tells added events from those that wait', async () => {
    await scanItem(mixedItem)

    await screen.findByText('Added to Family: 1 event, 1 more in Review')
    expect(screen.getByRole('heading', { name: 'Added to Family' })).toBeOnTheScreen()
    expect(screen.getByRole('heading', { name: 'Waiting in Review' })).toBeOnTheScreen()
  })

  test('lists a held event as reviewed once it is no longer pending', async () => {
    await scanItem(mixedItem, createReviewPage())

    expect(await screen.findByRole('heading', { name: 'Reviewed' })).toBeOnTheScreen()
  })

  test('lists a held event as waiting when the pending list fails to reload', async () => {
    await scanItem(mixedItem, createErrorResponse(500))

    expect(await screen.findByRole('heading', { name: 'Waiting in Review' })).toBeOnTheScreen()
  })

  test('marks where the event was read', async () => {
    const box = { pageIndex: 0, left: 0.1, top: 0.5, width: 0.4, height: 0.03 }
    const outcomes = [createOutcome({ evidence: [{ field: 'time', span: null, box }] })]
    const pages = [{ path: '/media?page=0', width: 1200, height: 1600 }]
    await scanItem(createSourceItemDetail({ outcomes, original: { bodyText: null, pages } }))

    await layOutPageViewer()

    expect(await screen.findByTestId('evidence-box-time')).toBeOnTheScreen()
  })

  test('names a duplicate and offers no Undo', async () => {
    const duplicate = createOutcome({ kind: 'duplicate', message: 'Already in Family' })
    await scanItem(createSourceItemDetail({ outcomes: [duplicate] }))

    await screen.findByText('Already in Family')
    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen()
  })

  test("without a date leads to the editor, with the scan's calendar", async () => {
    const app = await scanItem(
      createSourceItemDetail({ status: 'failed', error: 'No date found', outcomes: [] }),
    )
    await screen.findByText('No date found.')

    await pressButton('Add manually')

    expect(app.getCurrentRoute()).toMatchObject({
      name: 'EventEditor',
      params: { sourceItemId: 'source-1', calendarId: 'calendar-1' },
    })
  })
})
