import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { StatusBar, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AppText } from '@/components/AppText'
import { OverlayButton } from '@/components/OverlayButton'
import { MAX_CONTENT_WIDTH, mediaColors, MIN_TOUCH_SIZE, spacing } from '@/theme'

interface Props {
  title: string
  onClose: () => void
  /** An OverlayButton opposite Close. */
  action?: ReactNode
  controls?: ReactNode
  children: ReactNode
}

/** The camera's black screen: a bar, the picture, and the controls below it. */
export const CameraFrame = ({ title, onClose, action, controls, children }: Props) => {
  const { top, bottom, left, right } = useSafeAreaInsets()
  const insetStyle = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  }
  return (
    <View style={[styles.frame, insetStyle]}>
      <StatusBar barStyle="light-content" />
      <View style={styles.bar}>
        <OverlayButton icon={X} label="Close camera" onPress={onClose} />
        <AppText
          role="heading"
          variant="bodyStrong"
          color="onInverse"
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.title}>
          {title}
        </AppText>
        <View style={styles.action}>{action}</View>
      </View>
      <View style={styles.picture}>{children}</View>
      <View style={styles.controls}>{controls}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: mediaColors.background },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  action: { width: MIN_TOUCH_SIZE },
  picture: { flex: 1, overflow: 'hidden' },
  controls: {
    alignSelf: 'center',
    gap: spacing.gap,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: spacing.md,
  },
})
