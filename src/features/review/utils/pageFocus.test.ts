import { type FieldBox, getFocusTransform, listBoxes, type PageTransform } from './pageFocus'

const page = { width: 1200, height: 1600 }
const viewport = { width: 360, height: 240 }

const createBox = (overrides: Partial<FieldBox>): FieldBox => ({
  field: 'time',
  pageIndex: 0,
  left: 0.1,
  top: 0.5,
  width: 0.3,
  height: 0.015,
  ...overrides,
})

const isInView = (box: FieldBox, { scale, x, y }: PageTransform) => {
  const left = (box.left - 0.5) * page.width * scale + x + viewport.width / 2
  const top = (box.top - 0.5) * page.height * scale + y + viewport.height / 2
  const right = left + box.width * page.width * scale
  const bottom = top + box.height * page.height * scale
  return left >= 0 && top >= 0 && right <= viewport.width && bottom <= viewport.height
}

test('a flyer with large type is shown whole', () => {
  const transform = getFocusTransform(page, viewport, [createBox({ height: 0.06 })])

  expect(transform).toEqual({ scale: 0.15, x: 0, y: 0 })
})

test('a photo that is nearly as wide as the viewport fills it', () => {
  const photo = { width: 1800, height: 1400 }

  const { scale } = getFocusTransform(photo, viewport, [createBox({ height: 0.06 })])

  expect(photo.width * scale).toBeCloseTo(viewport.width)
})

test("a letter's small type is enlarged until it is legible", () => {
  const box = createBox({})

  const { scale } = getFocusTransform(page, viewport, [box])

  expect(box.height * page.height * scale).toBeCloseTo(11)
})

test('boxes near the bottom of a page are all brought into view', () => {
  const boxes = [createBox({ top: 0.85 }), createBox({ field: 'location', top: 0.95, left: 0.6 })]

  const transform = getFocusTransform(page, viewport, boxes)

  expect(boxes.map(box => isInView(box, transform))).toEqual([true, true])
})

test('the time stays in view when the boxes are too far apart', () => {
  const timeBox = createBox({ top: 0.9 })
  const titleBox = createBox({ field: 'title', top: 0.05 })

  expect(isInView(timeBox, getFocusTransform(page, viewport, [titleBox, timeBox]))).toBe(true)
})

test("a flyer's title is not cropped when it can stay in view", () => {
  const boxes = [
    createBox({ field: 'title', top: 0.2, height: 0.2 }),
    createBox({ top: 0.8, height: 0.04 }),
  ]

  const transform = getFocusTransform(page, viewport, boxes)

  expect(boxes.map(box => isInView(box, transform))).toEqual([true, true])
})

test('small type is enlarged less when that keeps every box in view', () => {
  const boxes = [
    createBox({ field: 'title', top: 0.2, height: 0.1 }),
    createBox({ top: 0.7, height: 0.02 }),
  ]

  const transform = getFocusTransform(page, viewport, boxes)

  expect(boxes.map(box => isInView(box, transform))).toEqual([true, true])
})

test('a box that several events share is listed once', () => {
  const { field, ...box } = createBox({})
  const evidence = { field, box, span: null }

  expect(listBoxes([evidence, evidence])).toHaveLength(1)
})
