import type { Evidence, Schemas } from '@/types/api'

export interface Size {
  width: number
  height: number
}

/** Points per pixel of the page, and the offset of its centre from the viewport's, in points. */
export interface PageTransform {
  scale: number
  x: number
  y: number
}

export type FieldBox = Schemas['BoxView'] & Pick<Evidence, 'field'>

/** A line of text reads comfortably at this height, in points. */
const PREFERRED_BOX_HEIGHT = 11

/** A line of text can still be read at this height, which is accepted to avoid cropping. */
const MIN_BOX_HEIGHT = 7

/** Leaves a margin around the boxes. */
const MAX_VIEWPORT_FRACTION = 0.85

/** A page that this much enlargement would make as wide as the viewport is shown that wide. */
const MAX_FILL_RATIO = 1.3

/** Each box once: the events of one item can share one, such as its venue. */
export const listBoxes = (evidence: Evidence[]): FieldBox[] => {
  const boxes = evidence.flatMap(({ field, box }) => (box ? [{ field, ...box }] : []))
  return [...new Map(boxes.map(box => [JSON.stringify(box), box])).values()]
}

/** The box that matters most: the date and time, if it has one. */
export const findMainBox = (boxes: FieldBox[]): FieldBox | undefined =>
  boxes.find(box => box.field === 'time') ?? boxes[0]

export const getFitScale = (page: Size, viewport: Size) =>
  Math.min(viewport.width / page.width, viewport.height / page.height)

/** Limits an offset so that no edge of the page comes further in than the viewport's. */
export const clampOffset = (offset: number, pageLength: number, viewportLength: number) => {
  'worklet'
  const limit = Math.max((pageLength - viewportLength) / 2, 0)
  return Math.min(Math.max(offset, -limit), limit)
}

/** The rectangle around `boxes`, in the page's pixels and relative to its centre. */
const getBounds = (boxes: FieldBox[], page: Size) => {
  const left = Math.min(...boxes.map(box => box.left))
  const right = Math.max(...boxes.map(box => box.left + box.width))
  const top = Math.min(...boxes.map(box => box.top))
  const bottom = Math.max(...boxes.map(box => box.top + box.height))
  return {
    centerX: ((left + right) / 2 - 0.5) * page.width,
    centerY: ((top + bottom) / 2 - 0.5) * page.height,
    width: (right - left) * page.width,
    height: (bottom - top) * page.height,
  }
}

/**
 * Shows the whole page if its boxes are legible that way. Otherwise zooms in on all of the boxes,
 * or on the main one when they lie too far apart.
 */
export const getFocusTransform = (page: Size, viewport: Size, boxes: FieldBox[]): PageTransform => {
  const fitScale = getFitScale(page, viewport)
  const mainBox = findMainBox(boxes)
  const smallestBoxHeight = Math.min(...boxes.map(box => box.height * page.height))
  const minScale = MIN_BOX_HEIGHT / smallestBoxHeight
  const fullWidthScale = viewport.width / page.width
  const hasNarrowMargins = fullWidthScale > fitScale && fullWidthScale <= MAX_FILL_RATIO * fitScale
  if (!mainBox || (minScale <= fitScale && !hasNarrowMargins)) {
    return { scale: fitScale, x: 0, y: 0 }
  }

  const mainBounds = getBounds([mainBox], page)
  const allBounds = getBounds(boxes, page)
  const widestScale = (MAX_VIEWPORT_FRACTION * viewport.width) / allBounds.width
  const tallestScale = (MAX_VIEWPORT_FRACTION * viewport.height) / allBounds.height
  // A page that must be cropped anyway grows towards the viewport's width while its boxes fit.
  const fillScale = Math.min(fullWidthScale, tallestScale)
  const preferredScale = Math.min(PREFERRED_BOX_HEIGHT / smallestBoxHeight, widestScale)
  const legibleScale =
    minScale <= tallestScale ? Math.min(preferredScale, tallestScale) : preferredScale
  const scale = Math.max(legibleScale, fillScale, fitScale)

  const { centerY } = scale <= tallestScale ? allBounds : mainBounds
  return {
    scale,
    x: clampOffset(-allBounds.centerX * scale, page.width * scale, viewport.width),
    y: clampOffset(-centerY * scale, page.height * scale, viewport.height),
  }
}
