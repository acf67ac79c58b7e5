import { Screen } from '@/components/Screen'
import { Skeleton } from '@/components/Skeleton'

export const EventEditorScreen = () => (
  <Screen title="EventEditor">
    <Skeleton />
  </Screen>
)
