import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'
import { useCalendars } from '@/api/resources'
import { AppText } from '@/components/AppText'
import { ColorBar } from '@/components/ColorMark'
import { Touchable } from '@/components/Touchable'
import { useOpenOutcome } from '@/features/review/hooks/useOpenOutcome'
import { useDateFormat } from '@/hooks/useDateFormat'
import { rowLayout, spacing, useColors } from '@/theme'
import type { Outcome } from '@/types/api'

interface Props {
  outcome: Outcome
  /** The item's only event gets a larger title. */
  isProminent: boolean
}

export const ScannedEventRow = ({ outcome, isProminent }: Props) => {
  const colors = useColors()
  const calendar = useCalendars().data?.find(({ id }) => id === outcome.calendarId)
  const openOutcome = useOpenOutcome(outcome)
  const { title, location } = outcome.fields
  const time = useDateFormat().formatEventTime(outcome.fields)

  return (
    <Touchable
      feedback="highlight"
      aria-label={[title, time, location].filter(Boolean).join(', ')}
      onPress={openOutcome}
      style={styles.row}>
      <ColorBar color={calendar?.color ?? colors.decoration} />
      <View style={styles.texts}>
        <AppText variant={isProminent ? 'title' : 'bodyStrong'} numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="subhead" color="textSecondary">
          {time}
        </AppText>
        {location ? (
          <AppText variant="subhead" color="textSecondary" numberOfLines={2}>
            {location}
          </AppText>
        ) : null}
      </View>
      <ChevronRight size={18} color={colors.decoration} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { ...rowLayout, paddingVertical: spacing.gap },
  texts: { flex: 1 },
})
