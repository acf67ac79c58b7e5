import type { LucideIcon } from 'lucide-react-native'
import type { ComponentProps, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { IconTile } from '@/components/IconTile'
import { Touchable } from '@/components/Touchable'
import { spacing, type Tone } from '@/theme'

interface Props extends Omit<ComponentProps<typeof Touchable>, 'children'> {
  icon: LucideIcon
  tone?: Tone
  title: string
  subtitle: ReactNode
  /** A third line. */
  note?: ReactNode
  trailing?: ReactNode
}

/** The layout that every row of the Review screen shares. */
export const ItemRow = ({ icon, tone, title, subtitle, note, trailing, ...props }: Props) => (
  <Touchable feedback="highlight" {...props} style={styles.row}>
    <IconTile icon={icon} tone={tone} />
    <View style={styles.texts}>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="subhead" color="textSecondary" numberOfLines={2}>
        {subtitle}
      </AppText>
      {note}
    </View>
    {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
  </Touchable>
)

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  trailing: { alignItems: 'flex-end', gap: 2 },
})
