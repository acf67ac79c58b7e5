import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet } from 'react-native'
import { mediaColors } from '@/theme'
import { iconButtonStyles } from './IconButton'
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
    style={[
      iconButtonStyles.button,
      isOn ? styles.on : styles.off,
      disabled && iconButtonStyles.disabled,
    ]}>
    <Icon size={20} color={isOn ? mediaColors.background : mediaColors.foreground} />
  </Touchable>
)

const styles = StyleSheet.create({
  on: { backgroundColor: mediaColors.foreground },
  off: { backgroundColor: mediaColors.control },
})
