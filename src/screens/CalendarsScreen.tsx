import { Screen } from '@/components/Screen'
import { Skeleton } from '@/components/Skeleton'

export const CalendarsScreen = () => (
  <Screen title="Calendars">
    <Skeleton />
  </Screen>
)
