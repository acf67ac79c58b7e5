import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { useDateFormat } from '@/hooks/useDateFormat'
import { spacing } from '@/theme'
import type { Calendar, CalendarEvent } from '@/types/api'
import { describeAlert } from '../../utils/alertTimes'

interface Props {
  event: CalendarEvent
  calendar: Calendar | undefined
}

export const DetailsCard = ({ event, calendar }: Props) => {
  const dateFormat = useDateFormat()
  return (
    <Card>
      {calendar && (
        <ListRow title="Calendar" value={calendar.name} valueDotColor={calendar.color} />
      )}
      <ListRow title="Alert" value={describeAlert(event.alertMinutes, event.allDay, dateFormat)} />
      {event.notes ? (
        <View style={styles.notes}>
          <AppText variant="caption" color="textSecondary">
            Notes
          </AppText>
          <AppText selectable>{event.notes}</AppText>
        </View>
      ) : null}
    </Card>
  )
}

const styles = StyleSheet.create({
  notes: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: spacing.gap },
})
