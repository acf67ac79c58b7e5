import { useCalendar } from '@/api/resources'
import { ResourceView } from '@/components/ResourceView'
import { Screen } from '@/components/Screen'
import { CalendarAgenda } from '@/features/calendars/components/CalendarAgenda'
import type { CalendarsScreenProps } from '@/navigation/types'

export const CalendarDetailScreen = ({ route }: CalendarsScreenProps<'CalendarDetail'>) => {
  const calendar = useCalendar(route.params.calendarId)
  if (calendar.data) {
    return (
      <CalendarAgenda
        key={calendar.data.id}
        calendar={calendar.data}
        updatedAt={calendar.updatedAt}
      />
    )
  }
  return (
    <Screen resource={calendar}>
      <ResourceView resource={calendar}>{() => null}</ResourceView>
    </Screen>
  )
}
