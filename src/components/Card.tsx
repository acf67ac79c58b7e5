import { Children, Fragment, isValidElement, type ReactNode } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { createStyleHook, radius, spacing } from '@/theme'

interface Props {
  children: ReactNode
  /** Pads the card and spaces its children, in place of separating them as rows. */
  isPadded?: boolean
  style?: StyleProp<ViewStyle>
}

export const Separator = () => <View style={useStyles().separator} />

/** An inset group. Each direct child is a row, with a separator between rows. */
export const Card = ({ children, isPadded = false, style }: Props) => {
  const styles = useStyles()
  if (isPadded) {
    return <View style={[styles.card, styles.padded, style]}>{children}</View>
  }
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <View style={[styles.card, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </View>
  )
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    card: { backgroundColor: colors.surface, borderRadius: radius.card, overflow: 'hidden' },
    padded: { padding: spacing.md, gap: spacing.gap },
    separator: {
      height: StyleSheet.hairlineWidth,
      marginLeft: spacing.md,
      backgroundColor: colors.separator,
    },
  }),
)
