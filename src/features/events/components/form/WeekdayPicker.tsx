import { getDay } from 'date-fns'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Touchable } from '@/components/Touchable'
import { useDateFormat } from '@/hooks/useDateFormat'
import { useServices } from '@/services'
import { createStyleHook, MIN_TOUCH_SIZE, spacing } from '@/theme'
import { listWeekDays } from '@/utils/listWeekDays'

interface Props {
  /** `Date.getDay` numbers. The last one cannot be deselected. */
  weekdays: number[]
  onChange: (weekdays: number[]) => void
}

export const WeekdayPicker = ({ weekdays, onChange }: Props) => {
  const styles = useStyles()
  const { device, haptics } = useServices()
  const { formatWeekdayInitial, formatLongWeekday } = useDateFormat()
  const days = listWeekDays(new Date(), device.getFirstWeekday())

  const toggleWeekday = (weekday: number) => {
    const otherWeekdays = weekdays.filter(other => other !== weekday)
    if (otherWeekdays.length > 0) {
      haptics.trigger('selection')
      onChange(weekdays.includes(weekday) ? otherWeekdays : [...weekdays, weekday])
    }
  }

  return (
    <View style={styles.row}>
      {days.map(day => {
        const isSelected = weekdays.includes(getDay(day))
        return (
          <Touchable
            key={getDay(day)}
            role="checkbox"
            aria-label={formatLongWeekday(day)}
            aria-checked={isSelected}
            onPress={() => toggleWeekday(getDay(day))}
            style={styles.cell}>
            <View style={[styles.circle, isSelected && styles.selected]}>
              <AppText
                variant={isSelected ? 'subheadStrong' : 'subhead'}
                color={isSelected ? 'onAction' : 'text'}
                maxFontSizeMultiplier={1.4}>
                {formatWeekdayInitial(day)}
              </AppText>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    row: { flexDirection: 'row', paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
    cell: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 34,
      height: 34,
      borderRadius: 17,
      backgroundColor: colors.fill,
    },
    selected: { backgroundColor: colors.action },
  }),
)
