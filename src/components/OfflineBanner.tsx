import WifiOff from 'lucide-react-native/icons/wifi-off'
import { StyleSheet, View } from 'react-native'
import { useDateFormat } from '@/hooks/useDateFormat'
import { useIsOnline } from '@/store/AppContext'
import { createStyleHook, radius, spacing, useColors } from '@/theme'
import { AppText } from './AppText'

interface Props {
  /** When the data on screen was loaded, in milliseconds since the epoch. */
  updatedAt?: number
}

/** Renders nothing while the app is online. */
export const OfflineBanner = ({ updatedAt }: Props) => {
  const styles = useStyles()
  const colors = useColors()
  const { formatTimestamp } = useDateFormat()
  if (useIsOnline()) {
    return null
  }
  return (
    <View accessible role="alert" aria-live="polite" style={styles.banner}>
      <WifiOff size={16} color={colors.onInverse} />
      <AppText variant="subheadStrong" color="onInverse">
        Offline
      </AppText>
      {updatedAt ? (
        <AppText variant="subhead" color="onInverse" style={styles.detail}>
          Last updated {formatTimestamp(new Date(updatedAt))}
        </AppText>
      ) : null}
    </View>
  )
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radius.card,
      backgroundColor: colors.inverseSurface,
    },
    detail: { flex: 1 },
  }),
)
