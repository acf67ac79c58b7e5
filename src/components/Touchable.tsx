import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'
import { useColors } from '@/theme'

interface Props extends Omit<PressableProps, 'style'> {
  /** Rows highlight; buttons and icons fade. Android shows a ripple for both. */
  feedback?: 'highlight' | 'fade'
  style?: StyleProp<ViewStyle>
}

export const Touchable = ({ feedback = 'fade', role = 'button', style, ...props }: Props) => {
  const colors = useColors()
  const pressedStyle = feedback === 'fade' ? styles.faded : { backgroundColor: colors.pressed }
  return (
    <Pressable
      {...props}
      role={role}
      android_ripple={{ color: colors.pressed, foreground: true }}
      style={({ pressed }) => [style, pressed && Platform.OS !== 'android' && pressedStyle]}
    />
  )
}

const styles = StyleSheet.create({
  faded: { opacity: 0.6 },
})
