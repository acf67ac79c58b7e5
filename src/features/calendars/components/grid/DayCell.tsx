import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Touchable } from '@/components/Touchable'
import { useDateFormat } from '@/hooks/useDateFormat'
import { useServices } from '@/services'
import { createStyleHook, MIN_TOUCH_SIZE } from '@/theme'
import { parseApiDate } from '@/utils/eventDates'
import { formatCount } from '@/utils/formatCount'

const MAX_DOT_COUNT = 3

interface Props {
  date: string
  eventCount: number
  dotColor: string
  isSelected: boolean
  isToday: boolean
  onSelect: (date: string) => void
}

export const DayCell = memo(function DayCellContent(props: Props) {
  const { date, eventCount, dotColor, isSelected, isToday, onSelect } = props
  const { haptics } = useServices()
  const styles = useStyles()
  const { formatLongDay } = useDateFormat()
  const day = parseApiDate(date)
  const labelParts = [
    isToday && 'Today',
    formatLongDay(day),
    eventCount > 0 && formatCount(eventCount, 'event'),
  ]
  const unselectedColor = isToday ? 'action' : 'text'

  const selectDate = () => {
    haptics.trigger('selection')
    onSelect(date)
  }

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={selectDate}
      style={styles.cell}>
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          variant={isSelected || isToday ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onAction' : unselectedColor}
          maxFontSizeMultiplier={1.3}>
          {day.getDate()}
        </AppText>
      </View>
      <View style={[styles.dots, (isSelected || isToday) && styles.dotsBelowCircle]}>
        {Array.from({ length: Math.min(eventCount, MAX_DOT_COUNT) }, (_, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: dotColor }]} />
        ))}
      </View>
    </Touchable>
  )
})

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    cell: { alignSelf: 'stretch', alignItems: 'center', height: MIN_TOUCH_SIZE },
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 34,
      height: 34,
      borderRadius: 17,
    },
    today: { backgroundColor: colors.actionSurface },
    selected: { backgroundColor: colors.action },
    dots: { flexDirection: 'row', gap: 2, marginTop: -2 },
    dotsBelowCircle: { marginTop: 2 },
    dot: { width: 5, height: 5, borderRadius: 2.5 },
  }),
)
