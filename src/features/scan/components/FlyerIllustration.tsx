import { useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg'
import { illustrationColors, useColors } from '@/theme'

const CORNER_PATH =
  'M2 42V16A14 14 0 0 1 16 2h26M138 2h26a14 14 0 0 1 14 14v26M178 138v26a14 14 0 0 1-14 14h-26M42 178H16a14 14 0 0 1-14-14v-26'
const SNOWFLAKE_PATH =
  'M90 34v20M81.3 39l17.4 10M81.3 49l17.4-10M87 35l3 3 3-3M87 53l3-3 3 3M80.7 42.1l4.1-1.1-1.1-4.1M99.3 45.9l-4.1 1.1 1.1 4.1M80.7 45.9l4.1 1.1-1.1 4.1M99.3 42.1l-4.1-1.1 1.1-4.1'

/** A flyer inside a camera's framing corners. */
export const FlyerIllustration = ({ size }: { size: number }) => {
  const colors = useColors()
  const gradientId = useId()
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={size} height={size} viewBox="0 0 180 180">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={illustrationColors.paperTop} />
            <Stop offset="1" stopColor={illustrationColors.paperBottom} />
          </LinearGradient>
        </Defs>
        <Path
          d={CORNER_PATH}
          fill="none"
          stroke={colors.brand}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <G transform="rotate(-3 90 90)">
          <Rect x={37} y={20} width={110} height={146} rx={4} fill={colors.pressed} />
          <Rect x={35} y={17} width={110} height={146} rx={3} fill={`url(#${gradientId})`} />
          <Path d={SNOWFLAKE_PATH} fill="none" stroke={colors.onBrand} strokeLinecap="round" />
          <G fill={colors.onBrand} fontFamily="sans-serif" fontWeight="800" textAnchor="middle">
            <Text x={90} y={80} fontSize={21}>
              WINTER
            </Text>
            <Text x={90} y={101} fontSize={21}>
              FAIR
            </Text>
          </G>
          <Rect x={50} y={112} width={80} height={7} rx={3.5} fill={illustrationColors.accent} />
          <Rect x={59} y={127} width={62} height={5} rx={2.5} fill={colors.brandSecondary} />
          <Rect x={67} y={140} width={46} height={4} rx={2} fill={colors.onBrand} opacity={0.45} />
        </G>
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
})
