import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { TextButton } from '@/components/TextButton'
import { spacing } from '@/theme'
import { useWebPage } from '../hooks/useWebPage'

export const AccountLinks = () => {
  const passwordReset = useWebPage('passwordResetUrl')
  const signUp = useWebPage('signUpUrl')
  return (
    <View style={styles.links}>
      <TextButton
        role="link"
        label="Forgot your password?"
        variant="subhead"
        onPress={passwordReset.run}
        isPending={passwordReset.isPending}
      />
      <AppText variant="subhead" color="textSecondary" align="center" style={styles.note}>
        Accounts are created on the web.
      </AppText>
      <TextButton
        role="link"
        label="Create an account"
        variant="subheadStrong"
        onPress={signUp.run}
        isPending={signUp.isPending}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  links: { alignItems: 'center', marginTop: -spacing.xs },
  note: { marginTop: spacing.gap, marginBottom: -spacing.sm },
})
