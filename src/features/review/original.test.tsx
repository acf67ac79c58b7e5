import { screen } from '@testing-library/react-native'
import {
  createReviewDetail,
  createSourceItemDetail,
  createSourceSummary,
  pressButton,
} from '@/testing'
import { layOutPageViewer, openReviewDetail, PHONE_WINDOW } from '@/testing/reviewSteps'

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

  test('of a long email is shown around its evidence', async () => {
    await openReviewDetail(longEmail)

    expect(screen.getByTestId('evidence-span-time')).toHaveTextContent('23 January')
    expect(screen.queryByText(/Dear parents/)).not.toBeOnTheScreen()
  })

  test('opens in full at its evidence, without rendering all of it', async () => {
    const app = await openReviewDetail(longEmail)
    const item = createSourceItemDetail({ kind: 'email', original: { bodyText, pages: [] } })
    app.server.on('GET /source-items/{source_item_id}', item)

    await pressButton('Show whole email')

    await screen.findByRole('button', { name: 'Show earlier text' })
    expect(screen.getByTestId('evidence-span-time')).toHaveTextContent('23 January')
    expect(screen.queryByText(/Kind regards/)).not.toBeOnTheScreen()
  })

  test('is shown in full beside the fields in a wide window', async () => {
    await openReviewDetail(longEmail, { window: { ...PHONE_WINDOW, width: 1024 } })

    expect(screen.getByRole('button', { name: 'Show earlier text' })).toBeOnTheScreen()
    expect(screen.getByLabelText('Title')).toBeOnTheScreen()
  })

  test('of a PDF opens on the page with the evidence', async () => {
    await openReviewDetail(pdf)

    await layOutPageViewer()

    expect(await screen.findByLabelText('Original, page 2 of 2')).toBeOnTheScreen()
    expect(screen.getByTestId('evidence-box-time')).toBeOnTheScreen()
  })

  test("of a PDF keeps a page's boxes off the other pages", async () => {
    await openReviewDetail(pdf)
    await layOutPageViewer()

    await pressButton('Previous page')

    await screen.findByLabelText('Original, page 1 of 2')
    expect(screen.queryByTestId('evidence-box-time')).not.toBeOnTheScreen()
  })

  test('stays on screen when the viewer is resized offline', async () => {
    const app = await openReviewDetail(pdf)
    await layOutPageViewer()
    await screen.findByLabelText('Original, page 2 of 2')
    await app.setConnected(false)

    await layOutPageViewer({ width: 600, height: 200 })

    expect(screen.getByLabelText('Original, page 2 of 2')).toBeOnTheScreen()
  })

  test('can be loaded again after a failure', async () => {
    const app = await openReviewDetail(pdf)
    jest.spyOn(app.services.imageLoader, 'loadImage').mockRejectedValueOnce(new Error('500'))
    await layOutPageViewer()

    await pressButton('Retry')

    expect(await screen.findByLabelText('Original, page 2 of 2')).toBeOnTheScreen()
  })
})
