import { Screen } from '@/components/Screen'
import { Skeleton } from '@/components/Skeleton'

export const AccountScreen = () => (
  <Screen title="Account">
    <Skeleton />
  </Screen>
)
