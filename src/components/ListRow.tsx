import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { DISABLED_OPACITY, MIN_ROW_HEIGHT, rowLayout, spacing, useColors } from '@/theme'
import { AppText } from './AppText'
import { ColorDot } from './ColorMark'
import { IconTile } from './IconTile'
import { Touchable } from './Touchable'

interface Props {
  title: string
  subtitle?: string
  /** Shown in a tile before the title. */
  icon?: LucideIcon
  leading?: ReactNode
  /** The current setting, at the end of the row. */
  value?: string
  valueDotColor?: string
  trailing?: ReactNode
  color?: 'text' | 'action' | 'danger'
  isStrong?: boolean
  onPress?: () => void
  /** Defaults to true for a pressable row in the text colour. */
  hasChevron?: boolean
  isPending?: boolean
  disabled?: boolean
  accessibilityLabel?: string
}

export const ListRow = ({
  title,
  subtitle,
  icon,
  leading,
  value,
  valueDotColor,
  trailing,
  color = 'text',
  isStrong = subtitle !== undefined,
  onPress,
  hasChevron = onPress !== undefined && color === 'text',
  isPending = false,
  disabled = false,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
}: Props) => {
  const colors = useColors()
  const content = (
    <>
      {icon ? <IconTile icon={icon} /> : leading}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText variant={isStrong ? 'bodyStrong' : 'body'} color={color}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <View style={styles.value}>
            {valueDotColor ? <ColorDot color={valueDotColor} /> : null}
            <AppText color="textSecondary" numberOfLines={2} style={styles.valueText}>
              {value}
            </AppText>
          </View>
        ) : null}
      </View>
      {trailing}
      {isPending && <ActivityIndicator color={colors.textSecondary} />}
      {hasChevron && !isPending && (
        <ChevronRight size={18} color={colors.decoration} style={styles.chevron} />
      )}
    </>
  )

  if (!onPress) {
    return <View style={styles.row}>{content}</View>
  }
  return (
    <Touchable
      feedback="highlight"
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={disabled || isPending}
      onPress={onPress}
      style={[styles.row, disabled && styles.disabled]}>
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { ...rowLayout, minHeight: MIN_ROW_HEIGHT, paddingVertical: spacing.sm },
  // The value moves below the title when both do not fit, as at large text sizes.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.gap,
  },
  titles: { flexGrow: 1, maxWidth: '100%' },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  valueText: { flexShrink: 1 },
  chevron: { marginHorizontal: -spacing.xs },
  disabled: { opacity: DISABLED_OPACITY },
})
