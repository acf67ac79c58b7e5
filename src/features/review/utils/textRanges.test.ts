import type { Evidence } from '@/types/api'
import {
  listExcerpts,
  listHighlights,
  separateHeading,
  splitIntoBlocks,
  type TextRange,
} from './textRanges'

const createEvidence = (field: Evidence['field'], start: number, end: number): Evidence => ({
  field,
  span: { start, end },
  box: null,
})

const sliceAll = (text: string, ranges: TextRange[]) =>
  ranges.map(({ start, end }) => text.slice(start, end))

const findHighlights = (text: string, ...phrases: string[]) =>
  listHighlights(
    text,
    phrases.map(phrase => {
      const start = text.indexOf(phrase)
      return createEvidence('time', start, start + phrase.length)
    }),
  )

const filler = 'Some other news. '.repeat(200)

describe('listHighlights', () => {
  test('counts an emoji as one code point', () => {
    const text = '🎉🎉 Party 🎈 on Friday'

    const highlights = listHighlights(text, [createEvidence('title', 3, 10)])

    expect(sliceAll(text, highlights)).toEqual(['Party 🎈'])
  })

  test('gives an overlap to the earlier span', () => {
    const text = 'Friday club'
    const evidence = [createEvidence('title', 3, 11), createEvidence('time', 0, 6)]

    expect(sliceAll(text, listHighlights(text, evidence))).toEqual(['Friday', ' club'])
  })

  test('drops a span beyond the text', () => {
    expect(listHighlights('Short', [createEvidence('time', 10, 20)])).toEqual([])
  })
})

describe('separateHeading', () => {
  test('moves a repeated subject, with its highlight, into the heading', () => {
    const text = 'Sports day\n\nIt is on Friday.'
    const highlights = findHighlights(text, 'Sports day', 'Friday')

    const { heading, body } = separateHeading('Fwd: Sports day', { text, highlights })

    expect(body.text).toBe('It is on Friday.')
    expect(sliceAll(heading.text, heading.highlights)).toEqual(['Sports day'])
    expect(sliceAll(body.text, body.highlights)).toEqual(['Friday'])
  })

  test('keeps a first line that is not the subject', () => {
    const markedText = { text: 'Dear parents,\nIt is on Friday.', highlights: [] }

    expect(separateHeading('Sports day', markedText).body).toEqual(markedText)
  })
})

describe('listExcerpts', () => {
  test('keeps a short text whole', () => {
    const text = 'Hello,\nThe fair is on Friday.\n\nReception'

    expect(sliceAll(text, listExcerpts(text, findHighlights(text, 'Friday')))).toEqual([text])
  })

  test('gives distant highlights an excerpt each', () => {
    const text = `${filler}on Friday. ${filler}at 3pm. ${filler}`

    const excerpts = listExcerpts(text, findHighlights(text, 'Friday', '3pm'))

    expect(sliceAll(text, excerpts)).toEqual([
      expect.stringContaining('on Friday.'),
      expect.stringContaining('at 3pm.'),
    ])
  })

  test('joins neighbouring highlights', () => {
    const text = `${filler}on Friday at 3pm. ${filler}`

    expect(listExcerpts(text, findHighlights(text, 'Friday', '3pm'))).toHaveLength(1)
  })

  test('gives the opening of a long text without highlights', () => {
    expect(listExcerpts(filler, [])).toEqual([{ start: 0, end: expect.any(Number) }])
  })
})

describe('splitIntoBlocks', () => {
  test.each([
    ['lines', `${filler}\n`.repeat(3)],
    ['one word', 'x'.repeat(5_000)],
  ])('loses nothing of a text of %s', (_, text) => {
    const { blocks } = splitIntoBlocks(text, [{ field: 'time', start: 4_000, end: 4_005 }])

    expect(sliceAll(text, blocks).join('')).toBe(text)
  })

  test("starts the focused block at the highlight's line", () => {
    const text = `${filler}\nThe fair is on Friday.\n${filler}`

    const { blocks, focusIndex } = splitIntoBlocks(text, findHighlights(text, 'Friday'))

    expect(sliceAll(text, blocks)[focusIndex]).toMatch(/^The fair is on Friday/)
  })
})
