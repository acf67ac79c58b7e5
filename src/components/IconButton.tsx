import type { LucideIcon } from 'lucide-react-native'
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { type ColorName, DISABLED_OPACITY, MIN_TOUCH_SIZE, useColors } from '@/theme'
import { Touchable } from './Touchable'

interface Props {
  icon: LucideIcon
  /** The accessible name. */
  label: string
  onPress: () => void
  color?: ColorName
  size?: number
  disabled?: boolean
  style?: StyleProp<ViewStyle>
}

export const IconButton = ({
  icon: Icon,
  label,
  onPress,
  color = 'action',
  size = 24,
  disabled = false,
  style,
}: Props) => {
  const colors = useColors()
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[iconButtonStyles.button, disabled && iconButtonStyles.disabled, style]}>
      <Icon size={size} color={colors[color]} />
    </Touchable>
  )
}

export const iconButtonStyles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
    overflow: 'hidden',
  },
  disabled: { opacity: DISABLED_OPACITY },
})
