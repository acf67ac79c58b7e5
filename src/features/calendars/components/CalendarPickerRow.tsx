import { useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { useCalendars } from '@/api/resources'
import { ChoiceSheet } from '@/components/ChoiceSheet'
import { ErrorText } from '@/components/ErrorText'
import { ListRow } from '@/components/ListRow'
import { useOnlineGuard } from '@/hooks/useOnlineGuard'
import { spacing } from '@/theme'
import type { Calendar } from '@/types/api'
import { NewCalendarSheet } from './NewCalendarSheet'

const createChoice = (calendar: Calendar) => ({
  value: calendar.id,
  label: calendar.name,
  dotColor: calendar.color,
  detail:
    calendar.readOnlyReason ??
    (calendar.role === 'co_owner' ? `Shared by ${calendar.ownerEmail}` : undefined),
  disabled: !calendar.canEdit,
})

interface Props {
  label: string
  calendarId: string | null
  onChange: (calendarId: string) => void
  error?: string
}

/** Chooses the calendar that an event goes to, or creates one when none accepts events. */
export const CalendarPickerRow = ({ label, calendarId, onChange, error }: Props) => {
  const calendars = useCalendars().data
  const guardOnline = useOnlineGuard()
  const [openSheet, setOpenSheet] = useState<'choices' | 'newCalendar' | null>(null)
  const selected = calendars?.find(({ id }) => id === calendarId)
  const needsCalendar = calendars !== undefined && !calendars.some(({ canEdit }) => canEdit)
  const closeSheet = () => setOpenSheet(null)

  const openChoices = () => {
    Keyboard.dismiss()
    setOpenSheet('choices')
  }

  return (
    <View>
      {needsCalendar ? (
        <ListRow
          title="Create a calendar"
          subtitle="Events need a calendar to go in."
          color="action"
          onPress={guardOnline(() => setOpenSheet('newCalendar'))}
        />
      ) : (
        <ListRow
          title={label}
          value={selected?.name ?? 'Choose'}
          valueDotColor={selected?.color}
          onPress={openChoices}
        />
      )}
      <ErrorText message={error ?? selected?.readOnlyReason} style={styles.error} />
      <ChoiceSheet
        isVisible={openSheet === 'choices'}
        title={label}
        choices={calendars?.map(createChoice) ?? []}
        selectedValue={selected?.id}
        onSelect={onChange}
        onClose={closeSheet}
      />
      <NewCalendarSheet
        isVisible={openSheet === 'newCalendar'}
        onClose={closeSheet}
        onCreated={calendar => onChange(calendar.id)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.md, paddingBottom: spacing.gap },
})
