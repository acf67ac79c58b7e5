import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { useStore } from 'zustand'
import { useAppContext } from '@/store/AppContext'
import type { Toast } from '@/store/toastStore'
import { createStyleHook, MAX_CONTENT_WIDTH, radius, spacing, useColors } from '@/theme'
import { AppText } from './AppText'
import { TextButton } from './TextButton'

const Countdown = ({ toast }: { toast: Toast }) => {
  const styles = useStyles()
  const remainingFraction = useSharedValue(1)
  const widthStyle = useAnimatedStyle(() => ({ width: `${remainingFraction.value * 100}%` }))

  useEffect(() => {
    const remainingMs = Math.max(toast.expiresAt - Date.now(), 0)
    remainingFraction.value = remainingMs / toast.durationMs
    // The bar tells how long Undo remains, so it also runs with reduced motion.
    remainingFraction.value = withTiming(0, {
      duration: remainingMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    })
  }, [remainingFraction, toast])

  return <Animated.View style={[styles.countdown, widthStyle]} />
}

const ToastView = ({ toast, onUndo }: { toast: Toast; onUndo: () => void }) => {
  const styles = useStyles()
  const colors = useColors()
  const progress = useSharedValue(0)
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [{ translateY: (1 - progress.value) * spacing.md }],
  }))

  useEffect(() => {
    progress.value = withTiming(1, { duration: 180 })
  }, [progress])

  return (
    <Animated.View style={[styles.toast, entranceStyle]}>
      {toast.isError ? (
        <CircleAlert size={20} color={colors.inverseWarning} />
      ) : (
        <CircleCheck size={20} color={colors.brandSecondary} />
      )}
      <AppText role="status" color="onInverse" style={styles.message}>
        {toast.message}
      </AppText>
      {toast.onUndo && (
        <>
          <TextButton label="Undo" variant="bodyStrong" color="inverseAction" onPress={onUndo} />
          <Countdown toast={toast} />
        </>
      )}
    </Animated.View>
  )
}

/** Shows the current toast. Each screen has its own host, since iOS draws modals above the root. */
export const ToastHost = ({ bottomInset }: { bottomInset: number }) => {
  const styles = useStyles()
  const { toast, undoToast } = useStore(useAppContext().toastStore)
  if (!toast) {
    return null
  }
  return (
    <View style={[styles.host, { bottom: bottomInset + spacing.gap }]}>
      <ToastView key={toast.expiresAt} toast={toast} onUndo={undoToast} />
    </View>
  )
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    host: {
      position: 'absolute',
      left: spacing.md,
      right: spacing.md,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH - 2 * spacing.md,
      paddingHorizontal: spacing.md,
      borderRadius: radius.card,
      backgroundColor: colors.inverseSurface,
      overflow: 'hidden',
    },
    message: { flex: 1, paddingVertical: 13 },
    countdown: {
      position: 'absolute',
      left: 0,
      bottom: 0,
      height: 3,
      backgroundColor: colors.brand,
    },
  }),
)
