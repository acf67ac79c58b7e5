import { Image, StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'
import { evidenceColors, mediaColors } from '@/theme'
import type { Schemas } from '@/types/api'
import { usePageZoom } from '../hooks/usePageZoom'
import { type FieldBox, getFocusTransform, type Size } from '../utils/pageFocus'

const BACKDROP_BLUR_RADIUS = 30

// In points, at the initial scale.
const BOX_PADDING = 3.5
const BOX_BORDER_WIDTH = 1.5
const BOX_RADIUS = 5

const getBoxStyle = (box: FieldBox, page: Size, scale: number) => {
  const padding = BOX_PADDING / scale
  return {
    left: box.left * page.width - padding,
    top: box.top * page.height - padding,
    width: box.width * page.width + 2 * padding,
    height: box.height * page.height + 2 * padding,
    borderWidth: BOX_BORDER_WIDTH / scale,
    borderRadius: BOX_RADIUS / scale,
    borderColor: evidenceColors[box.field],
    backgroundColor: `${evidenceColors[box.field]}26`,
  }
}

interface Props {
  page: Schemas['PageView']
  uri: string
  label: string
  boxes: FieldBox[]
  /** Read once: remount the component when it changes. */
  viewport: Size
  isInline: boolean
}

export const ZoomablePage = ({ page, uri, label, boxes, viewport, isInline }: Props) => {
  const initialTransform = getFocusTransform(page, viewport, boxes)
  const { gesture, pageStyle } = usePageZoom({ page, viewport, initialTransform, isInline })

  // Laid out at its pixel size and scaled down, since a phone decodes an image at its view's size.
  const frame = {
    left: (viewport.width - page.width) / 2,
    top: (viewport.height - page.height) / 2,
    width: page.width,
    height: page.height,
  }
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} collapsable={false} style={styles.viewport}>
        {isInline && (
          <>
            {' '}
            <Image source={{ uri }} blurRadius={BACKDROP_BLUR_RADIUS} style={styles.backdrop} />
            <View style={styles.shade} />
          </>
        )}
        <Animated.View style={[styles.layer, frame, pageStyle]}>
          <Image source={{ uri }} style={styles.image} />
          {boxes.map((box, index) => (
            <View
              key={index}
              testID={`evidence-box-${box.field}`}
              style={[styles.layer, getBoxStyle(box, page, initialTransform.scale)]}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // Wider than the viewport, since a blur fades towards its edges.
  backdrop: { position: 'absolute', width: '140%', height: '140%' },
  shade: { position: 'absolute', inset: 0, backgroundColor: mediaColors.shade },
  layer: { position: 'absolute' },
  image: { width: '100%', height: '100%' },
})
