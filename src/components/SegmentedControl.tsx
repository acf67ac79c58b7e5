import { StyleSheet, View } from 'react-native'
import { createStyleHook, MIN_TOUCH_SIZE, radius } from '@/theme'
import { AppText } from './AppText'
import { Touchable } from './Touchable'

const TRACK_PADDING = 2

interface Props<Value> {
  segments: { value: Value; label: string }[]
  selectedValue: Value
  onSelect: (value: Value) => void
}

export const SegmentedControl = <Value extends string>(props: Props<Value>) => {
  const { segments, selectedValue, onSelect } = props
  const styles = useStyles()
  return (
    <View role="radiogroup" style={styles.track}>
      {segments.map(({ value, label }) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={label}
          aria-checked={value === selectedValue}
          hitSlop={TRACK_PADDING}
          onPress={() => onSelect(value)}
          style={[styles.segment, value === selectedValue && styles.selected]}>
          <AppText variant={value === selectedValue ? 'subheadStrong' : 'subhead'} align="center">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  )
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: TRACK_PADDING,
      borderRadius: radius.card,
      backgroundColor: colors.separator,
    },
    segment: {
      flex: 1,
      justifyContent: 'center',
      minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
      borderRadius: radius.card - TRACK_PADDING,
      overflow: 'hidden',
    },
    selected: { backgroundColor: colors.selectedSegment },
  }),
)
