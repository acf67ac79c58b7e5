import type { LucideIcon } from 'lucide-react-native'
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import {
  type ColorName,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useColors,
} from '@/theme'
import { AppText } from './AppText'
import { Touchable } from './Touchable'

const variants = {
  primary: { foreground: 'onAction', background: 'action', border: 'action' },
  tinted: { foreground: 'action', background: 'actionSurface', border: 'actionSurface' },
  secondary: { foreground: 'text', background: 'surface', border: 'separator' },
  destructive: { foreground: 'danger', background: 'surface', border: 'separator' },
  overlay: { foreground: 'onInverse', background: 'inverseSurface', border: 'inverseSurface' },
} satisfies Record<string, Record<string, ColorName>>

interface Props {
  label: string
  onPress: () => void
  variant?: keyof typeof variants
  isCompact?: boolean
  icon?: LucideIcon
  isPending?: boolean
  disabled?: boolean
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  isCompact = false,
  icon: Icon,
  isPending = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: Props) => {
  const colors = useColors()
  const { foreground, background, border } = variants[variant]
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={disabled || isPending}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], borderColor: colors[border] },
        disabled && styles.disabled,
        style,
      ]}>
      {isPending && <ActivityIndicator color={colors[foreground]} />}
      {Icon && !isPending && <Icon size={19} color={colors[foreground]} />}
      <AppText
        variant={isCompact ? 'subheadStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.gap },
  label: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
})
