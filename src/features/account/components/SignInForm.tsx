import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Lock from 'lucide-react-native/icons/lock'
import LogIn from 'lucide-react-native/icons/log-in'
import Mail from 'lucide-react-native/icons/mail'
import { useRef, useState } from 'react'
import { StyleSheet, type TextInput, View } from 'react-native'
import { getData } from '@/api/client'
import { useResource } from '@/api/useResource'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ErrorText } from '@/components/ErrorText'
import { IconButton } from '@/components/IconButton'
import { TextField } from '@/components/TextField'
import { spacing } from '@/theme'
import { useSignIn } from '../hooks/useSignIn'

export const SignInForm = () => {
  const form = useSignIn()
  const config = useResource({ key: ['config'], load: api => getData(api.GET('/config')) })
  const { providerName, providerUrl } = config.data ?? {}
  const [isPasswordVisible, setIsPasswordVisible] = useState(false)
  const passwordInput = useRef<TextInput>(null)

  return (
    <View style={styles.form}>
      <Card>
        <TextField
          label="Email"
          icon={Mail}
          value={form.email}
          onChangeText={form.setEmail}
          error={form.emailError}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="username"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <TextField
          ref={passwordInput}
          label="Password"
          icon={Lock}
          value={form.password}
          onChangeText={form.setPassword}
          error={form.passwordError}
          secureTextEntry={!isPasswordVisible}
          autoCapitalize="none"
          autoComplete="current-password"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={form.submitPassword}
          trailing={
            <IconButton
              icon={isPasswordVisible ? EyeOff : Eye}
              label={isPasswordVisible ? 'Hide password' : 'Show password'}
              color="textSecondary"
              size={20}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
              style={styles.visibilityButton}
            />
          }
        />
      </Card>
      <ErrorText message={form.errorMessage} style={styles.error} />
      <Button
        label="Sign in"
        onPress={form.submitPassword}
        isPending={form.isPasswordPending}
        disabled={form.isProviderPending}
      />
      {providerName && providerUrl ? (
        <Button
          label={`Continue with ${providerName}`}
          variant="secondary"
          icon={LogIn}
          onPress={() => form.submitProvider(providerUrl)}
          isPending={form.isProviderPending}
          disabled={form.isPasswordPending}
        />
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  form: { gap: spacing.gap },
  visibilityButton: { marginRight: -spacing.gap },
  error: { paddingHorizontal: spacing.md },
})
