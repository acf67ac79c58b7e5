import { Screen } from '@/components/Screen'
import { Skeleton } from '@/components/Skeleton'

export const EventDetailScreen = () => (
  <Screen title="EventDetail">
    <Skeleton />
  </Screen>
)
