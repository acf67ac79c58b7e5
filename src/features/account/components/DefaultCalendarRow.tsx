import { useCalendars } from '@/api/resources'
import { ChoiceSheet } from '@/components/ChoiceSheet'
import { ListRow } from '@/components/ListRow'
import { Footnote } from '@/components/Section'
import { describeRestriction } from '@/features/calendars/utils/describeRestriction'
import { usePreferenceSheet } from '../hooks/usePreferenceSheet'

export const DefaultCalendarRow = ({ calendarId }: { calendarId: string | null }) => {
  const calendars = useCalendars().data ?? []
  const defaultCalendar = calendars.find(({ id }) => id === calendarId)
  const { rowProps, sheetProps, saveChanges } = usePreferenceSheet()

  return (
    <>
      <ListRow
        {...(calendars.length > 0 && rowProps)}
        title="Default calendar"
        value={calendarId === null ? 'None' : defaultCalendar?.name}
        valueDotColor={defaultCalendar?.color}
      />
      <ChoiceSheet
        {...sheetProps}
        title="Default calendar"
        choices={calendars.map(calendar => ({
          value: calendar.id,
          label: calendar.name,
          detail: describeRestriction(calendar),
          dotColor: calendar.color,
          disabled: !calendar.canEdit,
        }))}
        selectedValue={defaultCalendar?.id}
        onSelect={defaultCalendarId => saveChanges({ defaultCalendarId })}>
        <Footnote>Events from forwarded emails go here.</Footnote>
      </ChoiceSheet>
    </>
  )
}
