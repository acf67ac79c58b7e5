import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Maximize2 from 'lucide-react-native/icons/maximize-2'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { IconButton } from '@/components/IconButton'
import { OverlayButton } from '@/components/OverlayButton'
import { createStyleHook, mediaColors, MIN_TOUCH_SIZE, radius, spacing } from '@/theme'
import type { Evidence, Schemas } from '@/types/api'
import { findMainBox, listBoxes, type Size } from '../utils/pageFocus'
import { PageImageLoader } from './PageImageLoader'
import { ZoomablePage } from './ZoomablePage'

interface Props {
  pages: Schemas['PageView'][]
  evidence: Evidence[]
  /** Given for a viewer inside a scroll view, which gets a full-screen button. */
  onExpand?: () => void
}

/** Fills its parent with one page at a time, starting where the evidence is. */
export const PageViewer = ({ pages, evidence, onExpand }: Props) => {
  const styles = useStyles()
  const boxes = listBoxes(evidence)
  const [pageIndex, setPageIndex] = useState(findMainBox(boxes)?.pageIndex ?? 0)
  const [viewport, setViewport] = useState<Size | null>(null)
  const page = pages[pageIndex]
  const label = `Page ${pageIndex + 1} of ${pages.length}`

  return (
    <View
      testID="page-viewer"
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers can be measured as empty.
        if (layout.width > 0 && layout.height > 0) {
          setViewport({ width: layout.width, height: layout.height })
        }
      }}
      style={styles.viewer}>
      {page && viewport && (
        <PageImageLoader key={page.path} path={page.path}>
          {uri => (
            <ZoomablePage
              key={`${viewport.width}x${viewport.height}`}
              page={page}
              uri={uri}
              label={`Original, ${label.toLowerCase()}`}
              boxes={boxes.filter(box => box.pageIndex === pageIndex)}
              viewport={viewport}
              isInline={onExpand !== undefined}
            />
          )}
        </PageImageLoader>
      )}
      {pages.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon={ChevronLeft}
            label="Previous page"
            color="onInverse"
            size={20}
            disabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
          <AppText aria-label={label} aria-live="polite" variant="captionStrong" color="onInverse">
            {pageIndex + 1} / {pages.length}
          </AppText>
          <IconButton
            icon={ChevronRight}
            label="Next page"
            color="onInverse"
            size={20}
            disabled={pageIndex === pages.length - 1}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        </View>
      )}
      {onExpand && (
        <View style={styles.expandButton}>
          <OverlayButton icon={Maximize2} label="View full screen" onPress={onExpand} />
        </View>
      )}
    </View>
  )
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    viewer: {
      flex: 1,
      borderRadius: radius.card,
      backgroundColor: colors.separator,
      overflow: 'hidden',
    },
    pager: {
      position: 'absolute',
      left: spacing.sm,
      bottom: spacing.sm,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: MIN_TOUCH_SIZE / 2,
      backgroundColor: mediaColors.control,
    },
    expandButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  }),
)
