import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { IconTile } from '@/components/IconTile'
import { useDateFormat } from '@/hooks/useDateFormat'
import { rowLayout, spacing } from '@/theme'
import type { SourceSummary } from '@/types/api'
import { SOURCE_KINDS } from '../utils/sourceKinds'
import type { MarkedText } from '../utils/textRanges'
import { HighlightedText } from './HighlightedText'

interface Props {
  source: SourceSummary
  heading: MarkedText
}

export const SourceHeader = ({ source, heading }: Props) => {
  const receivedAt = useDateFormat().formatDayAndTime(new Date(source.receivedAt))
  return (
    <View accessible style={styles.row}>
      <IconTile icon={SOURCE_KINDS[source.kind].icon} />
      <View style={styles.texts}>
        <HighlightedText
          markedText={heading}
          variant="subheadStrong"
          numberOfLines={4}
          selectable={false}
        />
        <AppText variant="caption" color="textSecondary" numberOfLines={3}>
          {[source.sender, receivedAt].filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { ...rowLayout, paddingVertical: spacing.gap },
  texts: { flex: 1 },
})
