import Check from 'lucide-react-native/icons/check'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useRef } from 'react'
import { StyleSheet } from 'react-native'
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'
import { AppText } from '@/components/AppText'
import { createStyleHook, useColors } from '@/theme'

const ACTION_WIDTH = 96

/** Releasing the row after a drag of this many points runs the action. */
const ACTION_THRESHOLD = 72

const ACTIONS = {
  approve: { label: 'Approve', icon: Check, color: 'success' },
  reject: { label: 'Reject', icon: X, color: 'danger' },
} as const

interface ActionProps {
  name: keyof typeof ACTIONS
  /** From 0, hidden behind the row, to 1. */
  progress: SharedValue<number>
}

const SwipeAction = ({ name, progress }: ActionProps) => {
  const styles = useStyles()
  const colors = useColors()
  const { label, icon: Icon, color } = ACTIONS[name]
  // While hidden, its colour would still show at the row's antialiased edges.
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: progress.value > 0 ? 1 : 0 }))
  return (
    <Animated.View
      aria-hidden
      style={[styles.action, { backgroundColor: colors[color] }, visibilityStyle]}>
      <Icon size={20} color={colors.surface} strokeWidth={2.5} />
      <AppText variant="captionStrong" color="surface" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Animated.View>
  )
}

interface Props {
  /** Runs after a swipe to the right. */
  onApprove?: () => Promise<unknown>
  /** Runs after a swipe to the left. */
  onReject?: () => Promise<unknown>
  children: ReactNode
}

export const SwipeRow = ({ onApprove, onReject, children }: Props) => {
  const styles = useStyles()
  const swipeable = useRef<SwipeableMethods>(null)

  // The row is still mounted afterwards only if the action failed.
  const runAction = async (direction: SwipeDirection) => {
    await (direction === SwipeDirection.RIGHT ? onApprove : onReject)?.()
    swipeable.current?.close()
  }

  return (
    <Swipeable
      ref={swipeable}
      leftThreshold={ACTION_THRESHOLD}
      rightThreshold={ACTION_THRESHOLD}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={
        onApprove && (progress => <SwipeAction name="approve" progress={progress} />)
      }
      renderRightActions={
        onReject && (progress => <SwipeAction name="reject" progress={progress} />)
      }
      onSwipeableWillOpen={runAction}
      childrenContainerStyle={styles.row}>
      {children}
    </Swipeable>
  )
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    row: { backgroundColor: colors.surface },
    action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' },
  }),
)
