import { useEffect } from 'react'
import { type DimensionValue, StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { rowLayout, spacing, useColors } from '@/theme'
import { Card } from './Card'

const PULSE_DURATION_MS = 800

interface BlockProps {
  width?: DimensionValue
  height?: number
}

/** A pulsing placeholder. Reanimated skips the pulse when the system asks for reduced motion. */
export const SkeletonBlock = ({ width = '100%', height = 14 }: BlockProps) => {
  const colors = useColors()
  const opacity = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }))

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)
  }, [opacity])

  return (
    <Animated.View
      style={[styles.block, { width, height, backgroundColor: colors.separator }, pulseStyle]}
    />
  )
}

interface Props {
  /** The number of rows in each placeholder card. */
  rowCounts?: number[]
}

export const Skeleton = ({ rowCounts = [3, 2] }: Props) => (
  <View accessible role="progressbar" aria-label="Loading" style={styles.cards}>
    {rowCounts.map((rowCount, cardIndex) => (
      <Card key={cardIndex}>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <SkeletonBlock width={32} height={32} />
            <View style={styles.lines}>
              <SkeletonBlock width={rowIndex % 2 === 0 ? '65%' : '50%'} />
              <SkeletonBlock width="35%" height={10} />
            </View>
          </View>
        ))}
      </Card>
    ))}
  </View>
)

const styles = StyleSheet.create({
  block: { borderRadius: 7 },
  cards: { gap: spacing.gap },
  row: { ...rowLayout, paddingVertical: spacing.gap },
  lines: { flex: 1, gap: spacing.sm },
})
