import { Screen } from '@/components/Screen'
import { Skeleton } from '@/components/Skeleton'

export const UpgradeScreen = () => (
  <Screen title="Upgrade">
    <Skeleton />
  </Screen>
)
