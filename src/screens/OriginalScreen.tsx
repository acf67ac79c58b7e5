import { Screen } from '@/components/Screen'
import { Skeleton } from '@/components/Skeleton'

export const OriginalScreen = () => (
  <Screen title="Original">
    <Skeleton />
  </Screen>
)
