import { Screen } from '@/components/Screen'
import { Skeleton } from '@/components/Skeleton'

export const SignInScreen = () => (
  <Screen title="SignIn">
    <Skeleton />
  </Screen>
)
