import { Screen } from '@/components/Screen'
import { Skeleton } from '@/components/Skeleton'

export const SettingsScreen = () => (
  <Screen title="Settings">
    <Skeleton />
  </Screen>
)
