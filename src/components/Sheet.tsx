import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native'
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler'
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'
import { createStyleHook, ElevationContext, MAX_CONTENT_WIDTH, radius, spacing } from '@/theme'
import { AppText } from './AppText'
import { IconButton } from './IconButton'
import { useSheetTransition } from './useSheetTransition'

/** Dragging the header down by this many points closes the sheet. */
const CLOSING_DRAG_DISTANCE = 80

interface Props {
  isVisible: boolean
  title: string
  /** The user asks to close the sheet: by its button, the backdrop, a drag or Android's back. */
  onClose: () => void
  /** The sheet has left the screen, so a dialog, a screen or another sheet can open. */
  onClosed?: () => void
  /** Set to false when the children scroll by themselves, as a FlatList does. */
  isScrollable?: boolean
  children: ReactNode
}

interface PanelProps extends Omit<Props, 'isVisible' | 'onClosed'> {
  progress: SharedValue<number>
}

const SheetPanel = ({ title, onClose, isScrollable = true, progress, children }: PanelProps) => {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const windowHeight = useWindowDimensions().height
  const dragDistance = useSharedValue(0)

  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: event => {
      dragDistance.value = Math.max(event.translationY, 0)
    },
    onDeactivate: () => {
      if (dragDistance.value > CLOSING_DRAG_DISTANCE) {
        scheduleOnRN(onClose)
      }
      dragDistance.value = withTiming(0)
    },
  })
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.value }))
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.value) * windowHeight + dragDistance.value }],
  }))
  const contentStyle = [styles.content, { paddingBottom: insets.bottom + spacing.md }]

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + spacing.md }]}>
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable aria-hidden focusable={false} onPress={onClose} style={styles.backdrop} />
      </Animated.View>
      <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, slideStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon={X} label="Close" color="textSecondary" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
            {children}
          </ScrollView>
        ) : (
          <View style={[contentStyle, styles.fixedContent]}>{children}</View>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  )
}

/** A bottom sheet. Its children are mounted only while it is on screen. */
export const Sheet = ({ isVisible, onClosed, ...panelProps }: Props) => {
  const { isMounted, progress } = useSheetTransition(isVisible, onClosed)
  return (
    <Modal
      aria-label={panelProps.title}
      visible={isMounted}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={panelProps.onClose}>
      <GestureHandlerRootView>
        <ElevationContext value={true}>
          <SheetPanel {...panelProps} progress={progress} />
        </ElevationContext>
      </GestureHandlerRootView>
    </Modal>
  )
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
    scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
    backdrop: { flex: 1 },
    panel: {
      flexShrink: 1,
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.background,
    },
    header: { paddingTop: 6, paddingBottom: spacing.xs },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 5,
      borderRadius: 3,
      backgroundColor: colors.decoration,
    },
    titleRow: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md + spacing.xs,
      paddingRight: spacing.sm,
    },
    title: { flex: 1 },
    content: { gap: spacing.gap, paddingHorizontal: spacing.md },
    fixedContent: { flexShrink: 1 },
  }),
)
