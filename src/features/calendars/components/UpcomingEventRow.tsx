import { isSameDay, isSameMonth, max, startOfDay } from 'date-fns'
import { memo } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Touchable } from '@/components/Touchable'
import { useOpenEvent } from '@/features/events/hooks/useOpenEvent'
import { useDateFormat } from '@/hooks/useDateFormat'
import { useIsLargeText } from '@/hooks/useIsLargeText'
import { MIN_TOUCH_SIZE, spacing } from '@/theme'
import type { CalendarEvent } from '@/types/api'
import type { DateFormat } from '@/utils/dateFormat'
import { getLastDay, isSingleDay, parseApiDate } from '@/utils/eventDates'

const DATE_COLUMN_WIDTH = 36

const describeTime = (event: CalendarEvent, now: Date, dateFormat: DateFormat) => {
  const start = parseApiDate(event.start)
  const lastDay = getLastDay(event)
  if (!isSingleDay(event) && (event.allDay || start <= now)) {
    return isSameDay(lastDay, now) ? 'Ends today' : `Until ${dateFormat.formatShortDate(lastDay)}`
  }
  if (event.allDay) {
    return 'All day'
  }
  return start <= now ? 'Now' : dateFormat.formatTime(start)
}

interface Props {
  event: CalendarEvent
  now: Date
}

export const UpcomingEventRow = memo(function UpcomingEventRowContent({ event, now }: Props) {
  const dateFormat = useDateFormat()
  const openEvent = useOpenEvent()
  const { fontScale } = useWindowDimensions()
  const isLargeText = useIsLargeText()
  // An event that is in progress is listed under today.
  const day = max([parseApiDate(event.start), startOfDay(now)])
  const isToday = isSameDay(day, now)
  const dayLabel = isSameMonth(day, now)
    ? dateFormat.formatWeekday(day)
    : dateFormat.formatMonth(day)

  return (
    <Touchable
      feedback="highlight"
      aria-label={`${event.title}, ${dateFormat.formatEventTime(event)}`}
      onPress={() => openEvent(event)}
      style={styles.row}>
      <View style={{ minWidth: DATE_COLUMN_WIDTH * fontScale }}>
        <AppText
          color={isToday ? 'action' : 'textSecondary'}
          align="center"
          style={styles.dayLabel}>
          {isToday ? 'Today' : dayLabel}
        </AppText>
        <AppText variant="bodyStrong" color={isToday ? 'action' : 'text'} align="center">
          {day.getDate()}
        </AppText>
      </View>
      <View style={[styles.texts, !isLargeText && styles.textsInRow]}>
        <AppText numberOfLines={2} style={!isLargeText && styles.title}>
          {event.title}
        </AppText>
        <AppText variant="subhead" color="textSecondary" style={!isLargeText && styles.time}>
          {describeTime(event, now, dateFormat)}
        </AppText>
      </View>
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.gap,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  dayLabel: {
    fontSize: 11,
    lineHeight: 13,
    fontWeight: '600',
    letterSpacing: -0.2,
    textTransform: 'uppercase',
  },
  texts: { flex: 1 },
  textsInRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  title: { flex: 1 },
  time: { maxWidth: '45%', textAlign: 'right' },
})
