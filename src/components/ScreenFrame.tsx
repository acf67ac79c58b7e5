import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useIsFocused } from '@react-navigation/native'
import { type ReactNode, useContext } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useBottomInset } from '@/hooks/useBottomInset'
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight'
import { createStyleHook, MAX_CONTENT_WIDTH, spacing } from '@/theme'
import { ToastHost } from './ToastHost'

interface Props {
  children: ReactNode
  /** Stays below the content, and above the keyboard. */
  footer?: ReactNode
}

/** What every screen has around its scroll view or list: insets, keyboard avoidance and toasts. */
export const ScreenFrame = ({ children, footer }: Props) => {
  const styles = useStyles()
  const { left, right } = useSafeAreaInsets()
  const bottomInset = useBottomInset()
  const isFocused = useIsFocused()

  // Not KeyboardAvoidingView: it needs the frame's distance from the top before the keyboard opens,
  // and with autoFocus the native header or modal is still being laid out then.
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0
  const paddingBottom = Math.max(useKeyboardHeight() - tabBarHeight, 0)

  return (
    <View style={[styles.frame, { paddingLeft: left, paddingRight: right, paddingBottom }]}>
      <View style={styles.body}>
        {children}
        {isFocused && <ToastHost bottomInset={footer ? 0 : bottomInset} />}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.gap) }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </View>
  )
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    frame: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1 },
    footer: {
      alignItems: 'center',
      paddingTop: spacing.gap,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.separator,
      backgroundColor: colors.surface,
    },
    footerContent: {
      gap: spacing.xs,
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      paddingHorizontal: spacing.md,
    },
  }),
)
