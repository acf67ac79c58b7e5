import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { IconButton } from '@/components/IconButton'
import { Touchable } from '@/components/Touchable'
import { MIN_TOUCH_SIZE, spacing, useColors } from '@/theme'

interface Props {
  title: string
  isExpanded: boolean
  onToggle: () => void
  onPage: (offset: -1 | 1) => void
}

export const GridHeader = ({ title, isExpanded, onToggle, onPage }: Props) => {
  const colors = useColors()
  const unit = isExpanded ? 'month' : 'week'
  const ToggleIcon = isExpanded ? ChevronUp : ChevronDown
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${title}, ${isExpanded ? 'show one week' : 'show the month'}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.toggle}>
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        <ToggleIcon size={16} strokeWidth={2.5} color={colors.action} />
      </Touchable>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        size={20}
        onPress={() => onPage(-1)}
      />
      <IconButton icon={ChevronRight} label={`Next ${unit}`} size={20} onPress={() => onPage(1)} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.gap,
  },
  title: { flexShrink: 1 },
})
