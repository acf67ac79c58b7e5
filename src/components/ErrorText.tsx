import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { spacing, useColors } from '@/theme'
import { AppText } from './AppText'

interface Props {
  /** Nothing is rendered without one. */
  message?: string | null
  style?: StyleProp<ViewStyle>
}

export const ErrorText = ({ message, style }: Props) => {
  const colors = useColors()
  useAnnouncement(message)
  if (!message) {
    return null
  }
  return (
    <View accessible role="alert" style={[styles.row, style]}>
      <CircleAlert size={16} color={colors.danger} style={styles.icon} />
      <AppText variant="subhead" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { marginTop: spacing.xs / 2 },
  message: { flex: 1 },
})
