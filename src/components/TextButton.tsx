import { ActivityIndicator, StyleSheet } from 'react-native'
import {
  type ColorName,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  radius,
  type TextVariant,
  useColors,
} from '@/theme'
import { AppText } from './AppText'
import { Touchable } from './Touchable'

export interface TextButtonProps {
  label: string
  onPress: () => void
  variant?: TextVariant
  color?: ColorName
  role?: 'button' | 'link'
  isPending?: boolean
  disabled?: boolean
  accessibilityLabel?: string
  maxFontSizeMultiplier?: number
}

export const TextButton = ({
  label,
  variant = 'body',
  color = 'action',
  isPending = false,
  disabled = false,
  accessibilityLabel = label,
  maxFontSizeMultiplier,
  ...touchableProps
}: TextButtonProps) => {
  const colors = useColors()
  return (
    <Touchable
      {...touchableProps}
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={disabled || isPending}
      style={[styles.button, disabled && styles.disabled]}>
      <AppText
        variant={variant}
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={isPending && styles.hidden}>
        {label}
      </AppText>
      {isPending && <ActivityIndicator color={colors[color]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: radius.small,
    overflow: 'hidden',
  },
  hidden: { opacity: 0 },
  disabled: { opacity: DISABLED_OPACITY },
})
