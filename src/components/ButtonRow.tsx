import { Children, isValidElement, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { spacing } from '@/theme'

/** Above this font scale, two labels no longer fit side by side on a phone. */
const MAX_ROW_FONT_SCALE = 1.3

/** Buttons of equal width side by side, stacked at large text sizes. */
export const ButtonRow = ({ children }: { children: ReactNode }) => {
  const isStacked = useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE
  const buttons = Children.toArray(children).filter(isValidElement)
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      {buttons.map(button => (
        <View key={button.key} style={!isStacked && styles.cell}>
          {button}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
})
