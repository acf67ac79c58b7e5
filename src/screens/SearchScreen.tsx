import { Screen } from '@/components/Screen'
import { Skeleton } from '@/components/Skeleton'

export const SearchScreen = () => (
  <Screen title="Search">
    <Skeleton />
  </Screen>
)
