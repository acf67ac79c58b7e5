import Repeat from 'lucide-react-native/icons/repeat'
import { memo } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { CardRow } from '@/components/CardRow'
import { ColorBar } from '@/components/ColorMark'
import { Touchable } from '@/components/Touchable'
import { useDateFormat } from '@/hooks/useDateFormat'
import { useIsLargeText } from '@/hooks/useIsLargeText'
import { useServices } from '@/services'
import { spacing, useColors } from '@/theme'
import { useOpenEvent } from '../../hooks/useOpenEvent'
import { describeSpan, describeTimes } from '../../utils/describeEventDay'
import { type EventDay, isSeries } from '../../utils/eventDays'
import { SOURCE_KINDS } from '@/features/review/utils/sourceKinds'

/** These fit "10:00 AM" and "All day" at the default text size. */
const TIME_COLUMN_WIDTHS = { hours12: 70, hours24: 48 }

interface Props {
  eventDay: EventDay
  calendarColor: string | undefined
  /** Given where the list mixes calendars. */
  calendarName?: string
  isPast: boolean
  isFirst: boolean
  isLast: boolean
}

/** One row of a day's card. */
export const EventRow = memo(function EventRowContent(props: Props) {
  const { eventDay, calendarColor, calendarName, isPast, isFirst, isLast } = props
  const { event } = eventDay
  const colors = useColors()
  const dateFormat = useDateFormat()
  const openEvent = useOpenEvent()
  const { fontScale } = useWindowDimensions()
  const isLargeText = useIsLargeText()
  const { device } = useServices()
  const timeColumnWidth = TIME_COLUMN_WIDTHS[device.uses24HourClock() ? 'hours24' : 'hours12']

  const times = describeTimes(eventDay, dateFormat)
  const details = [describeSpan(eventDay, dateFormat), calendarName, event.location].filter(Boolean)
  const Icon = isSeries(event) ? Repeat : event.sourceKind && SOURCE_KINDS[event.sourceKind].icon
  const textColor = isPast ? 'textSecondary' : 'text'
  const timeRange = times.join(eventDay.dayIndex === 0 ? ' to ' : ' ')
  const spokenParts = [event.title, timeRange, ...details, isSeries(event) && 'repeats']

  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <Touchable
        feedback="highlight"
        aria-label={spokenParts.filter(Boolean).join(', ')}
        onPress={() => openEvent(event)}
        style={styles.row}>
        {!isLargeText && (
          <View style={{ minWidth: timeColumnWidth * fontScale }}>
            <AppText variant="subhead" color={textColor}>
              {times[0]}
            </AppText>
            {times[1] ? (
              <AppText variant="caption" color="textSecondary">
                {times[1]}
              </AppText>
            ) : null}
          </View>
        )}
        <ColorBar color={isPast || !calendarColor ? colors.decoration : calendarColor} width={4} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" color={textColor} numberOfLines={2}>
            {event.title}
          </AppText>
          {isLargeText && (
            <AppText variant="subhead" color={textColor}>
              {timeRange}
            </AppText>
          )}
          {details.length > 0 && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {details.join(' · ')}
            </AppText>
          )}
        </View>
        {Icon && <Icon size={16} color={colors.textSecondary} />}
      </Touchable>
    </CardRow>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
})
