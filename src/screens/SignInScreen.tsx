import { ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ScreenFrame } from '@/components/ScreenFrame'
import { useScrollProps } from '@/components/useScrollProps'
import { AccountLinks } from '@/features/account/components/AccountLinks'
import { BrandHeader } from '@/features/account/components/BrandHeader'
import { SessionExpiredBanner } from '@/features/account/components/SessionExpiredBanner'
import { SignInForm } from '@/features/account/components/SignInForm'
import { useSession } from '@/store/AppContext'
import { spacing } from '@/theme'

export const SignInScreen = () => {
  const isSessionExpired = useSession().account !== null
  const scrollProps = useScrollProps({})
  const { top } = useSafeAreaInsets()
  return (
    <ScreenFrame>
      <ScrollView
        {...scrollProps}
        style={{ marginTop: top }}
        contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}>
        <BrandHeader
          title="Letter Calendar"
          message={'Emails, letters and flyers,\nstraight into your calendar.'}
        />
        {isSessionExpired && <SessionExpiredBanner />}
        <SignInForm />
        <AccountLinks />
      </ScrollView>
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.gap, maxWidth: 440, paddingTop: spacing.md },
})
