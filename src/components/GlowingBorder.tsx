import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { evidenceColors, radius, useColors } from '@/theme'

const FADE_DURATION_MS = 1_400

const getGlowStyle = (color: string) => ({
  borderColor: color,
  boxShadow: `0 0 14px ${color}88, inset 0 0 12px ${color}55`,
})

/** Marks its parent as being read. With reduced motion it stays one colour. */
export const GlowingBorder = () => {
  const colors = useColors()
  const progress = useSharedValue(0)
  const fadeOutStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.value }))
  const fadeInStyle = useAnimatedStyle(() => ({ opacity: progress.value }))

  useEffect(() => {
    const fade = withTiming(1, { duration: FADE_DURATION_MS, easing: Easing.inOut(Easing.sin) })
    progress.value = withRepeat(fade, -1, true)
  }, [progress])

  return (
    <View aria-hidden testID="glowing-border" style={styles.overlay}>
      <Animated.View style={[styles.border, getGlowStyle(colors.brand), fadeOutStyle]} />
      <Animated.View style={[styles.border, getGlowStyle(evidenceColors.title), fadeInStyle]} />
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  border: { position: 'absolute', inset: 0, borderWidth: 2, borderRadius: radius.card },
})
