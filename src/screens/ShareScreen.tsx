import { Screen } from '@/components/Screen'
import { Skeleton } from '@/components/Skeleton'

export const ShareScreen = () => (
  <Screen title="Share">
    <Skeleton />
  </Screen>
)
