import type { ComponentProps } from 'react'
import { Text } from 'react-native'
import { AppText } from '@/components/AppText'
import { evidenceColors } from '@/theme'
import { type MarkedText, splitAtHighlights, type TextRange } from '../utils/textRanges'

interface Props extends ComponentProps<typeof AppText> {
  markedText: MarkedText
  /** The part to show. Defaults to all of the text. */
  range?: TextRange
  /** Marks the omitted text with ellipses, and drops blank lines. */
  isExcerpt?: boolean
}

export const HighlightedText = ({
  markedText: { text, highlights },
  range = { start: 0, end: text.length },
  isExcerpt = false,
  ...textProps
}: Props) => {
  const getPartText = ({ start, end }: TextRange) => {
    const part = text.slice(start, end)
    if (!isExcerpt) {
      // The next block starts on a new line by itself. A space keeps a last blank line's height.
      return end === range.end ? part.replace(/\n$/, ' ') : part
    }
    const compactPart = part.replace(/\s*\n\s*/g, '\n')
    const trimmedPart = start === range.start ? compactPart.trimStart() : compactPart
    return end === range.end ? trimmedPart.trimEnd() : trimmedPart
  }

  return (
    <AppText selectable variant="subhead" {...textProps}>
      {isExcerpt && range.start > 0 && '… '}
      {splitAtHighlights(range, highlights).map(part =>
        part.field ? (
          <Text
            key={part.start}
            testID={`evidence-span-${part.field}`}
            style={{ backgroundColor: `${evidenceColors[part.field]}45` }}>
            {getPartText(part)}
          </Text>
        ) : (
          getPartText(part)
        ),
      )}
      {isExcerpt && range.end < text.length && ' …'}
    </AppText>
  )
}
