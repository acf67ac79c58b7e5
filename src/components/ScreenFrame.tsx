import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useIsFocused } from '@react-navigation/native'
import { type ReactNode, useContext, useState } from 'react'
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useBottomInset } from '@/hooks/useBottomInset'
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

  // The frame ends at the tab bar or the window's bottom edge, so its height gives its distance
  // from the window's top. The header's height would not: an iOS modal starts further down.
  const [frameHeight, setFrameHeight] = useState(0)
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0
  const topOffset = useWindowDimensions().height - tabBarHeight - frameHeight

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={topOffset}
      onLayout={event => setFrameHeight(event.nativeEvent.layout.height)}
      style={[styles.frame, { paddingLeft: left, paddingRight: right }]}>
      <View style={styles.body}>
        {children}
        {isFocused && <ToastHost bottomInset={footer ? 0 : bottomInset} />}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.gap) }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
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
