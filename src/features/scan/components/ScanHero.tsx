import { type ReactNode, useId } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { spacing, useColors } from '@/theme'
import { FlyerIllustration } from './FlyerIllustration'

/** Below this window height, a full-size picture would push the main button off screen. */
const COMPACT_WINDOW_HEIGHT = 700

interface Props {
  title: string
  message: string
  /** The main action. */
  children: ReactNode
}

export const ScanHero = ({ title, message, children }: Props) => {
  const colors = useColors()
  const gradientId = useId()
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT
  return (
    <Card isPadded>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="0.7">
              <Stop offset="0" stopColor={colors.actionSurface} />
              <Stop offset="1" stopColor={colors.surface} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={!isCompact && styles.illustration}>
        <FlyerIllustration size={isCompact ? 96 : 180} />
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText variant="subhead" color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  illustration: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  texts: { gap: spacing.xs, paddingBottom: spacing.xs },
})
