import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode, Ref } from 'react'
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native'
import { MIN_ROW_HEIGHT, spacing, typography, useColors } from '@/theme'
import { AppText } from './AppText'
import { ErrorText } from './ErrorText'

interface Props extends TextInputProps {
  /** The accessible name, and the placeholder unless one is given. */
  label: string
  /** Also shows the label above the text. */
  isLabelVisible?: boolean
  error?: string | null
  icon?: LucideIcon
  leading?: ReactNode
  trailing?: ReactNode
  isStrong?: boolean
  ref?: Ref<TextInput>
}

/** A text input that fills one row of a Card. */
export const TextField = ({
  label,
  isLabelVisible = false,
  error,
  icon: Icon,
  leading,
  trailing,
  isStrong = false,
  style,
  ...inputProps
}: Props) => {
  const colors = useColors()
  return (
    <View style={styles.container}>
      {isLabelVisible && (
        <AppText aria-hidden variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      )}
      <View style={styles.row}>
        {Icon ? <Icon size={20} color={colors.textSecondary} /> : leading}
        <TextInput
          aria-label={label}
          placeholder={isLabelVisible ? undefined : label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.action}
          {...inputProps}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isStrong && styles.strong,
            { color: colors.text },
            style,
          ]}
        />
        {trailing}
      </View>
      <ErrorText message={error} style={styles.error} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md },
  label: { marginTop: spacing.sm, marginBottom: -spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  // No lineHeight: on iOS it shifts the text of a single-line input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_ROW_HEIGHT,
    paddingHorizontal: 0,
    paddingVertical: spacing.gap,
    fontSize: typography.body.fontSize,
  },
  multiline: { paddingTop: spacing.gap, textAlignVertical: 'top' },
  strong: { fontWeight: typography.bodyStrong.fontWeight },
  error: { paddingBottom: spacing.gap },
})
