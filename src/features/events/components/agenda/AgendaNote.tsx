import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { MIN_ROW_HEIGHT, spacing } from '@/theme'

interface Props {
  text: string
  /** A TextButton at the end of the row. */
  children?: ReactNode
}

/** A card that stands where events would be. */
export const AgendaNote = ({ text, children }: Props) => (
  <Card>
    <View style={styles.row}>
      <AppText variant="subhead" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  </Card>
)

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_ROW_HEIGHT,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1, paddingVertical: spacing.gap },
})
