import { useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'
import { useColors } from '@/theme'

const BAR_HEIGHT = 8

interface Props {
  /** From 0 to 1. */
  progress: number
  /** The accessible name. */
  label: string
  isWarning?: boolean
}

export const ProgressBar = ({ progress, label, isWarning = false }: Props) => {
  const colors = useColors()
  const gradientId = useId()
  const percent = Math.round(Math.min(progress, 1) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.fill }]}>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={colors.brand} />
            <Stop offset="1" stopColor={colors.brandSecondary} />
          </LinearGradient>
        </Defs>
        <Rect
          width={`${percent}%`}
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={isWarning ? colors.inverseWarning : `url(#${gradientId})`}
        />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, overflow: 'hidden' },
})
