import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { Platform, StyleSheet, View } from 'react-native'

import { AppText } from '@/components/AppText'
import { Touchable } from '@/components/Touchable'
import { createStyleHook, MIN_TOUCH_SIZE, radius, spacing, useColors } from '@/theme'

import { formatPickerValue } from '../formatPickerValue'
import { mergePickedValue } from '../mergePickedValue'
import type { DateTimePickerProps } from '../types'
import { device } from './device'

const CHANGED_HINT = 'Changed'

const getPickerOptions = ({ mode, value, minimumDate, onChange }: DateTimePickerProps) => ({
  mode,
  value,
  minimumDate,
  onValueChange: (_event: unknown, picked: Date) => onChange(mergePickedValue(value, picked, mode)),
})

/** iOS draws the pill and its popover. Its text colour is fixed, so a highlight is a border. */
const CompactPicker = (props: DateTimePickerProps) => {
  const colors = useColors()
  const styles = useStyles()

  return (
    <View style={props.isHighlighted && styles.highlightBorder}>
      <SystemPicker
        {...getPickerOptions(props)}
        display="compact"
        accentColor={colors.action}
        disabled={props.isDisabled}
        accessibilityLabel={props.accessibilityLabel}
        accessibilityHint={props.isHighlighted ? CHANGED_HINT : undefined}
      />
    </View>
  )
}

/** Android has only dialogs, one for the date and one for the time, so the app draws the pill. */
const DialogPicker = (props: DateTimePickerProps) => {
  const { isHighlighted, isDisabled } = props
  const styles = useStyles()
  const text = formatPickerValue(props.value, props.mode, device)
  const enabledColor = isHighlighted ? 'warning' : 'text'

  const openDialog = () =>
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      is24Hour: device.uses24HourClock(),
      firstDayOfWeek: device.getFirstWeekday(),
    })

  return (
    <Touchable
      accessibilityLabel={props.accessibilityLabel}
      accessibilityValue={{ text }}
      accessibilityHint={isHighlighted ? CHANGED_HINT : undefined}
      disabled={isDisabled}
      onPress={openDialog}
      style={styles.touchTarget}>
      <View style={styles.pill}>
        <AppText
          variant={isHighlighted ? 'bodyStrong' : 'body'}
          color={isDisabled ? 'textSecondary' : enabledColor}>
          {text}
        </AppText>
      </View>
    </Touchable>
  )
}

export const DateTimePicker = Platform.OS === 'ios' ? CompactPicker : DialogPicker

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    highlightBorder: { borderBottomWidth: 2, borderColor: colors.warning, paddingBottom: 2 },
    touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
    pill: {
      paddingHorizontal: spacing.gap,
      paddingVertical: 6,
      borderRadius: radius.small,
      backgroundColor: colors.fill,
    },
  }),
)
