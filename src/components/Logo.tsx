import { useId } from 'react'
import { View } from 'react-native'
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg'
import { useColors } from '@/theme'

/** A calendar page folded like an envelope. */
export const Logo = ({ size = 84 }: { size?: number }) => {
  const colors = useColors()
  const gradientId = useId()
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 84 84">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.brand} />
            <Stop offset="1" stopColor={colors.brandSecondary} />
          </LinearGradient>
        </Defs>
        <Rect width={84} height={84} rx={20} fill={`url(#${gradientId})`} />
        <G
          fill="none"
          stroke={colors.onBrand}
          strokeWidth={3.6}
          strokeLinecap="round"
          strokeLinejoin="round">
          <Rect x={21} y={26} width={42} height={36} rx={7} />
          <Path d="M32 21v9M52 21v9M21 37l21 14 21-14" />
        </G>
      </Svg>
    </View>
  )
}
