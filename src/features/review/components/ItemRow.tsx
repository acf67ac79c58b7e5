import type { LucideIcon } from 'lucide-react-native'
import type { ComponentProps, ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { IconTile } from '@/components/IconTile'
import { Touchable } from '@/components/Touchable'
import { rowLayout, spacing, type Tone, useColors } from '@/theme'
import { formatAge } from '@/utils/dateFormat'

interface Props extends Omit<ComponentProps<typeof Touchable>, 'children'> {
  icon: LucideIcon
  tone?: Tone
  title: string
  /** Shown at the end of the title's line. */
  chip?: ReactNode
  subtitle: ReactNode
  /** A third line. */
  note?: ReactNode
  /** A timestamp, shown as an age. */
  receivedAt: string
  /** Shows a spinner in place of the icon. */
  isBusy?: boolean
}

/** The layout that every row of the Review screen shares. */
export const ItemRow = ({
  icon,
  tone,
  title,
  chip,
  subtitle,
  note,
  receivedAt,
  isBusy = false,
  ...touchableProps
}: Props) => {
  const colors = useColors()
  return (
    <Touchable feedback="highlight" aria-busy={isBusy} {...touchableProps} style={styles.row}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.action} style={styles.spinner} />
      ) : (
        <IconTile icon={icon} tone={tone} />
      )}
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={3} style={styles.text}>
            {title}
          </AppText>
          {chip}
        </View>
        <View style={[styles.line, styles.secondLine]}>
          <AppText variant="subhead" color="textSecondary" numberOfLines={3} style={styles.text}>
            {subtitle}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatAge(new Date(receivedAt))}
          </AppText>
        </View>
        {note}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { ...rowLayout, paddingVertical: spacing.sm },
  spinner: { width: spacing.xl },
  lines: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  secondLine: { alignItems: 'baseline' },
  text: { flex: 1 },
})
