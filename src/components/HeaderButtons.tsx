import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme'
import { TextButton, type TextButtonProps } from './TextButton'

/** A platform header has a fixed height, which larger text would overflow. */
const MAX_HEADER_FONT_SCALE = 1.4

interface Props extends Omit<TextButtonProps, 'variant'> {
  /** Marks the confirming action, such as Save. */
  isStrong?: boolean
}

export const HeaderTextButton = ({ isStrong = false, ...props }: Props) => (
  <View style={styles.textButton}>
    <TextButton
      {...props}
      variant={isStrong ? 'bodyStrong' : 'body'}
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
    />
  </View>
)

/** Lays out the IconButtons of a header. */
export const HeaderButtons = ({ children }: { children: ReactNode }) => (
  <View style={styles.row}>{children}</View>
)

const styles = StyleSheet.create({
  textButton: { paddingHorizontal: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
})
