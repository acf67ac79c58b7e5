// Every offset here counts UTF-16 code units, as `String.slice` does.
import type { Evidence } from '@/types/api'

export interface TextRange {
  start: number
  end: number
}

export type Highlight = TextRange & Pick<Evidence, 'field'>

export interface MarkedText {
  text: string
  highlights: Highlight[]
}

/** A text up to this long is shown whole, rather than as excerpts. */
const MAX_UNABRIDGED_LENGTH = 360
const MAX_UNABRIDGED_LINE_COUNT = 12

/** The text kept on each side of a highlight in an excerpt: about a line on a phone. */
const EXCERPT_CONTEXT_LENGTH = 48

/** One native text view holds at most this much. A much taller one is slow, and blank on iOS. */
const MAX_BLOCK_LENGTH = 1_500

// Matches a character outside the Basic Multilingual Plane, such as "🎉".
const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g

const convertCodePointOffset = (text: string, codePointOffset: number) => {
  let offset = codePointOffset
  for (const { index } of text.matchAll(SURROGATE_PAIR)) {
    if (index >= offset) {
      break
    }
    offset += 1
  }
  return Math.min(offset, text.length)
}

/** The evidence's spans in reading order. Where two overlap, the earlier one keeps the overlap. */
export const listHighlights = (text: string, evidence: Evidence[]): Highlight[] => {
  const spans = evidence.flatMap(({ field, span }) => (span ? [{ field, ...span }] : []))
  const highlights: Highlight[] = []
  for (const span of spans.sort((first, second) => first.start - second.start)) {
    const start = Math.max(convertCodePointOffset(text, span.start), highlights.at(-1)?.end ?? 0)
    const end = convertCodePointOffset(text, span.end)
    if (start < end) {
      highlights.push({ field: span.field, start, end })
    }
  }
  return highlights
}

/** Moves the highlights by `distance` onto `text`, and drops those that then lie outside it. */
const moveHighlights = (highlights: Highlight[], distance: number, text: string): MarkedText => ({
  text,
  highlights: highlights
    .map(({ field, start, end }) => ({
      field,
      start: Math.max(start + distance, 0),
      end: Math.min(end + distance, text.length),
    }))
    .filter(({ start, end }) => start < end),
})

/** An email's text repeats its subject as the first line. That line moves into the heading. */
export const separateHeading = (heading: string, { text, highlights }: MarkedText) => {
  const [firstLine = ''] = text.split('\n', 1)
  if (!firstLine || !heading.endsWith(firstLine)) {
    return { heading: { text: heading, highlights: [] }, body: { text, highlights } }
  }
  const bodyText = text.slice(firstLine.length).trimStart()
  return {
    heading: moveHighlights(highlights, heading.length - firstLine.length, heading),
    body: moveHighlights(highlights, bodyText.length - text.length, bodyText),
  }
}

/** Splits `range` into consecutive parts, each of them plain or inside one highlight. */
export const splitAtHighlights = (range: TextRange, highlights: Highlight[]) => {
  const parts: (TextRange & Partial<Highlight>)[] = []
  let offset = range.start
  for (const highlight of highlights) {
    const start = Math.max(highlight.start, range.start)
    const end = Math.min(highlight.end, range.end)
    if (start < end) {
      parts.push({ start: offset, end: start }, { field: highlight.field, start, end })
      offset = end
    }
  }
  parts.push({ start: offset, end: range.end })
  return parts.filter(({ start, end }) => start < end)
}

/** The offset after the last line break, or else space, in `range`. Null if it has neither. */
const findLastBreak = (text: string, { start, end }: TextRange): number | null => {
  const part = text.slice(start, end)
  const index = part.includes('\n') ? part.lastIndexOf('\n') : part.lastIndexOf(' ')
  return index < 0 ? null : start + index + 1
}

/** Widens a highlight by whole words on each side. */
const addContext = (text: string, { start, end }: TextRange): TextRange => {
  const minStart = start - EXCERPT_CONTEXT_LENGTH
  const maxEnd = end + EXCERPT_CONTEXT_LENGTH
  const firstSpaceIndex = text.slice(Math.max(minStart, 0), start).search(/\s/)
  return {
    start: minStart <= 0 ? 0 : firstSpaceIndex < 0 ? start : minStart + firstSpaceIndex + 1,
    end:
      maxEnd >= text.length
        ? text.length
        : (findLastBreak(text, { start: end, end: maxEnd }) ?? end),
  }
}

/** The parts of `text` worth showing in a small space: all of a short one, else its highlights. */
export const listExcerpts = (text: string, highlights: Highlight[]): TextRange[] => {
  if (
    text.length <= MAX_UNABRIDGED_LENGTH &&
    text.split('\n').length <= MAX_UNABRIDGED_LINE_COUNT
  ) {
    return [{ start: 0, end: text.length }]
  }
  const opening = { start: 0, end: Math.min(MAX_UNABRIDGED_LENGTH / 2, text.length) }
  const excerpts: TextRange[] = []
  for (const highlight of highlights.length > 0 ? highlights : [opening]) {
    const range = addContext(text, highlight)
    const previous = excerpts.at(-1)
    if (previous && range.start - previous.end <= EXCERPT_CONTEXT_LENGTH / 2) {
      previous.end = Math.max(previous.end, range.end)
    } else {
      excerpts.push(range)
    }
  }
  return excerpts
}

const splitRange = (text: string, range: TextRange): TextRange[] => {
  const blocks: TextRange[] = []
  for (let start = range.start; start < range.end;) {
    const maxEnd = start + MAX_BLOCK_LENGTH
    const end =
      maxEnd >= range.end ? range.end : (findLastBreak(text, { start, end: maxEnd }) ?? maxEnd)
    blocks.push({ start, end })
    start = end
  }
  return blocks
}

/** Splits `text` into blocks, of which the one at `focusIndex` begins at the main highlight's line. */
export const splitIntoBlocks = (text: string, highlights: Highlight[]) => {
  const highlightStart =
    (highlights.find(({ field }) => field === 'time') ?? highlights[0])?.start ?? 0
  const searchStart = Math.max(highlightStart - MAX_BLOCK_LENGTH / 4, 0)
  const isOnFirstLine = searchStart === 0 && !text.slice(0, highlightStart).includes('\n')
  const focusStart = isOnFirstLine
    ? 0
    : (findLastBreak(text, { start: searchStart, end: highlightStart }) ?? highlightStart)
  const earlierBlocks = splitRange(text, { start: 0, end: focusStart })
  const laterBlocks = splitRange(text, { start: focusStart, end: text.length })
  return { blocks: [...earlierBlocks, ...laterBlocks], focusIndex: earlierBlocks.length }
}
