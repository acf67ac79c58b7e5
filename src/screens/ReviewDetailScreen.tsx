import { Screen } from '@/components/Screen'
import { Skeleton } from '@/components/Skeleton'

export const ReviewDetailScreen = () => (
  <Screen title="ReviewDetail">
    <Skeleton />
  </Screen>
)
