import { Fragment, useMemo, useRef, useState } from 'react'
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { TextButton } from '@/components/TextButton'
import { spacing } from '@/theme'
import { type MarkedText, splitIntoBlocks } from '../utils/textRanges'
import { HighlightedText } from './HighlightedText'

/** How many blocks are rendered on each side of the evidence, and added by each button press. */
const BLOCK_BATCH_SIZE = 12

/** Keeps a few lines above the evidence in view, in points. */
const SCROLL_MARGIN = 140

/** A scrolling text that starts at its evidence. Of a very long one, only a part is rendered. */
export const TextViewer = ({ body }: { body: MarkedText }) => {
  const scrollView = useRef<ScrollView>(null)
  const { blocks, focusIndex } = useMemo(() => splitIntoBlocks(body.text, body.highlights), [body])
  const [startIndex, setStartIndex] = useState(Math.max(focusIndex - BLOCK_BATCH_SIZE, 0))
  const [endIndex, setEndIndex] = useState(focusIndex + BLOCK_BATCH_SIZE)
  // The block to bring into view once it has been laid out.
  const [anchorIndex, setAnchorIndex] = useState<number | null>(focusIndex)

  const scrollToAnchor = ({ nativeEvent }: LayoutChangeEvent) => {
    const y = Math.max(nativeEvent.layout.y - SCROLL_MARGIN, 0)
    scrollView.current?.scrollTo({ y, animated: false })
    setAnchorIndex(null)
  }

  const showEarlierText = () => {
    setAnchorIndex(startIndex)
    setStartIndex(Math.max(startIndex - BLOCK_BATCH_SIZE, 0))
  }

  return (
    <ScrollView ref={scrollView} contentContainerStyle={styles.content}>
      {startIndex > 0 && <TextButton label="Show earlier text" onPress={showEarlierText} />}
      {blocks.slice(startIndex, endIndex).map((range, index) => (
        <Fragment key={range.start}>
          {startIndex + index === anchorIndex && <View onLayout={scrollToAnchor} />}
          <HighlightedText markedText={body} range={range} />
        </Fragment>
      ))}
      {endIndex < blocks.length && (
        <TextButton label="Show more" onPress={() => setEndIndex(endIndex + BLOCK_BATCH_SIZE)} />
      )}
      {blocks.length === 0 && (
        <AppText variant="subhead" color="textSecondary">
          There is no text to show.
        </AppText>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.gap },
})
