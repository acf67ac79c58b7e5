import { Screen } from '@/components/Screen'
import { Skeleton } from '@/components/Skeleton'

export const ReviewScreen = () => (
  <Screen title="Review">
    <Skeleton />
  </Screen>
)
