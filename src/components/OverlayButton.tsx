import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet } from 'react-native'
import { DISABLED_OPACITY, mediaColors, MIN_TOUCH_SIZE } from '@/theme'
import { Touchable } from './Touchable'

interface Props {
  icon: LucideIcon
  /** The accessible name. */
  label: string
  onPress: () => void
  /** Inverts the colours, for a toggle that is on. */
  isOn?: boolean
  disabled?: boolean
}

/** A round button that stays legible on any picture. */
export const OverlayButton = ({ icon: Icon, label, onPress, isOn, disabled }: Props) => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    onPress={onPress}
    style={[styles.button, isOn && styles.on, disabled && styles.disabled]}>
    <Icon size={20} color={isOn ? mediaColors.background : mediaColors.foreground} />
  </Touchable>
)

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: mediaColors.control,
    overflow: 'hidden',
  },
  on: { backgroundColor: mediaColors.foreground },
  disabled: { opacity: DISABLED_OPACITY },
})
