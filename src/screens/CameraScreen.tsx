import { Screen } from '@/components/Screen'
import { Skeleton } from '@/components/Skeleton'

export const CameraScreen = () => (
  <Screen title="Camera">
    <Skeleton />
  </Screen>
)
