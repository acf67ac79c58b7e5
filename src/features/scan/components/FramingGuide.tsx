import { StyleSheet, View } from 'react-native'
import { mediaColors, spacing } from '@/theme'

const CORNER_ROTATIONS = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
]

/** Four corners that show where the page should lie. */
export const FramingGuide = () => (
  <View aria-hidden style={styles.guide}>
    {CORNER_ROTATIONS.map((cornerStyle, index) => (
      <View key={index} style={[styles.corner, cornerStyle]} />
    ))}
  </View>
)

const styles = StyleSheet.create({
  guide: { position: 'absolute', inset: spacing.md, pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    width: 44,
    height: 44,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: 16,
    borderColor: mediaColors.foreground,
  },
})
