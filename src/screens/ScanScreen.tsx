import { Screen } from '@/components/Screen'
import { Skeleton } from '@/components/Skeleton'

export const ScanScreen = () => (
  <Screen title="Scan">
    <Skeleton />
  </Screen>
)
