import { StyleSheet, View } from 'react-native'
import { CardRow } from '@/components/CardRow'
import { Footnote, SectionHeader } from '@/components/Section'
import { TextButton } from '@/components/TextButton'
import { spacing } from '@/theme'
import { useQuickApproval } from '../hooks/useReviewDecisions'
import type { GroupHeader, PendingRow } from '../utils/pendingRows'
import { ReviewRow } from './ReviewRow'

const GroupHeaderView = ({ title, sourceTitle, approvable, approvalLabel }: GroupHeader) => {
  const approval = useQuickApproval()
  const button = approvable.length > 0 && (
    <TextButton
      label={approvalLabel}
      accessibilityLabel={`${approvalLabel} from ${sourceTitle}`}
      variant="captionStrong"
      isPending={approval.isPending}
      onPress={() => approval.run(approvable)}
    />
  )
  return (
    <View style={styles.header}>
      <SectionHeader title={title} action={button} />
    </View>
  )
}

export const PendingRowView = ({ row }: { row: PendingRow }) => {
  switch (row.kind) {
    case 'header':
      return <GroupHeaderView {...row.header} />
    case 'spacer':
      return <View style={styles.spacer} />
    case 'review':
      return (
        <CardRow isFirst={row.isFirst} isLast={row.isLast}>
          <ReviewRow review={row.review} />
        </CardRow>
      )
    case 'footnote':
      return <Footnote>{row.text}</Footnote>
  }
}

const styles = StyleSheet.create({
  // Keeps the whole 44 pt target of the header's button inside its list cell.
  header: { paddingTop: spacing.gap, paddingBottom: 2 },
  spacer: { height: spacing.gap },
})
