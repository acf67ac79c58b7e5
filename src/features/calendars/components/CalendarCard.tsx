import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { Chip } from '@/components/Chip'
import { ColorBar } from '@/components/ColorMark'
import { Touchable } from '@/components/Touchable'
import { getEventKey, hasEnded } from '@/features/events/utils/eventDays'
import { spacing, useColors } from '@/theme'
import type { Calendar } from '@/types/api'
import { UpcomingEventRow } from './UpcomingEventRow'

const STATUS_CHIPS = {
  active: { label: 'Active', tone: 'success' },
  on_hold: { label: 'On hold', tone: 'warning' },
} as const

const describeRole = ({ role, isDefault, canEdit }: Calendar) =>
  [
    role === 'owner' ? 'Owner' : 'Co-owner',
    isDefault && 'Default',
    role !== 'owner' && !canEdit && 'Read-only',
  ]
    .filter(Boolean)
    .join(' · ')

interface Props {
  calendar: Calendar
  now: Date
  onPress: () => void
}

export const CalendarCard = ({ calendar, now, onPress }: Props) => {
  const colors = useColors()
  const chip = STATUS_CHIPS[calendar.status]
  // A cached list can be days old.
  const events = calendar.upcomingEvents.filter(event => !hasEnded(event, now))
  return (
    <Card>
      <View style={styles.content}>
        <Touchable
          feedback="highlight"
          aria-label={`${calendar.name}, ${describeRole(calendar)}, ${chip.label}`}
          onPress={onPress}
          style={styles.header}>
          <ColorBar color={calendar.color} />
          <View style={styles.titles}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {calendar.name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {describeRole(calendar)}
            </AppText>
          </View>
          <Chip {...chip} />
          <ChevronRight size={18} color={colors.decoration} />
        </Touchable>
        {calendar.role === 'owner' && calendar.holdReason ? (
          <AppText variant="caption" color="warning" style={styles.note}>
            {calendar.holdReason}
          </AppText>
        ) : null}
        {events.map(event => (
          <UpcomingEventRow key={getEventKey(event)} event={event} now={now} />
        ))}
        {events.length === 0 && (
          <AppText variant="subhead" color="textSecondary" style={styles.note}>
            No upcoming events
          </AppText>
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingTop: spacing.gap,
    paddingBottom: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.gap,
  },
  titles: { flex: 1 },
  note: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
})
