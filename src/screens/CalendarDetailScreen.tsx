import { Screen } from '@/components/Screen'
import { Skeleton } from '@/components/Skeleton'

export const CalendarDetailScreen = () => (
  <Screen title="CalendarDetail">
    <Skeleton />
  </Screen>
)
