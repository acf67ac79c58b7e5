import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ScreenFrame } from '@/components/ScreenFrame'
import { useScrollProps } from '@/components/useScrollProps'
import { AccountLinks } from '@/features/account/components/AccountLinks'
import { BrandHeader } from '@/features/account/components/BrandHeader'
import { SessionExpiredBanner } from '@/features/account/components/SessionExpiredBanner'
import { SignInForm } from '@/features/account/components/SignInForm'
import { useSession } from '@/store/AppContext'
import { spacing } from '@/theme'

/** The form hangs from the top, not the centre, so it stays still when an error appears. */
const TOP_SPACE_FRACTION = 0.1

export const SignInScreen = () => {
  const isSessionExpired = useSession().account !== null
  const scrollProps = useScrollProps({})
  const { top } = useSafeAreaInsets()
  const windowHeight = useWindowDimensions().height
  return (
    <ScreenFrame>
      <ScrollView
        {...scrollProps}
        style={{ marginTop: top }}
        contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}>
        <View style={[styles.spacer, { maxHeight: windowHeight * TOP_SPACE_FRACTION }]} />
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
  content: { gap: spacing.gap, maxWidth: 440 },
  spacer: { flexGrow: 1 },
})
