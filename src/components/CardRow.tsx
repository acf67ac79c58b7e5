import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { createStyleHook, radius } from '@/theme'
import { Separator } from './Card'

interface Props {
  isFirst: boolean
  isLast: boolean
  children: ReactNode
}

/** One row of a card in a virtualized list. The first and last rows draw the card's corners. */
export const CardRow = ({ isFirst, isLast, children }: Props) => {
  const styles = useStyles()
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Separator />}
      {children}
    </View>
  )
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    row: { backgroundColor: colors.surface, overflow: 'hidden' },
    first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  }),
)
