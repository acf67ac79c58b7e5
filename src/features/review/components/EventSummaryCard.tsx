import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { describeRule } from '@/features/events/utils/repeatRules'
import { useDateFormat } from '@/hooks/useDateFormat'
import type { Review } from '@/types/api'

/** A review's event, where it cannot be edited. */
export const EventSummaryCard = ({ review }: { review: Review }) => {
  const dateFormat = useDateFormat()
  const fields = review.proposed
  const rule = review.occurrenceDate ? null : fields.rrule
  const lines = [
    dateFormat.formatEventTime(fields),
    rule && describeRule(rule, dateFormat),
    fields.location,
  ]
  return (
    <Card isPadded>
      <View accessible style={styles.lines}>
        <AppText variant="title" style={review.isCancellation && styles.cancelled}>
          {fields.title}
        </AppText>
        {lines.filter(Boolean).map(line => (
          <AppText key={line} variant="subhead" color="textSecondary">
            {line}
          </AppText>
        ))}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  lines: { gap: 2 },
  cancelled: { textDecorationLine: 'line-through' },
})
