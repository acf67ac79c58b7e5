import { Children, isValidElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useIsLargeText } from '@/hooks/useIsLargeText'
import { spacing } from '@/theme'

/** Buttons of equal width side by side, stacked at large text sizes. */
export const ButtonRow = ({ children }: { children: ReactNode }) => {
  const isStacked = useIsLargeText()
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
