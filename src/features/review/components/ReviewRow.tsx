import { useNavigation } from '@react-navigation/native'
import { StyleSheet, Text } from 'react-native'
import { AppText } from '@/components/AppText'
import { Chip } from '@/components/Chip'
import { useDateFormat } from '@/hooks/useDateFormat'
import type { Review } from '@/types/api'
import { formatTimeAgo } from '@/utils/dateFormat'
import { useQuickApproval, useRejection } from '../hooks/useReviewDecisions'
import { describeExpiry, getReviewKind, summarizeReview } from '../utils/describeReview'
import { SOURCE_KINDS } from '../utils/sourceKinds'
import { ItemRow } from './ItemRow'
import { SwipeRow } from './SwipeRow'

export const ReviewRow = ({ review }: { review: Review }) => {
  const navigation = useNavigation()
  const approval = useQuickApproval()
  const rejection = useRejection(review)
  const { prefix = '', before, after } = summarizeReview(review, useDateFormat())
  const kind = getReviewKind(review)
  const sourceKind = SOURCE_KINDS[review.source?.kind ?? 'email']
  const expiry = describeExpiry(review)
  const isPending = approval.isPending || rejection.isPending

  const approve = review.canQuickApprove ? () => approval.run([review]) : undefined
  const reject = review.canReject ? () => rejection.run() : undefined
  const actions = [
    { name: 'approve', label: 'Approve', run: approve },
    { name: 'reject', label: 'Reject', run: reject },
  ].filter(action => action.run)
  const spokenParts = [
    review.proposed.title,
    kind.title,
    before ? `${prefix}from ${before} to ${after}` : `${prefix}${after}`,
    `${sourceKind.label}, ${formatTimeAgo(new Date(review.createdAt))}`,
    expiry,
  ]

  return (
    <SwipeRow onApprove={approve} onReject={reject}>
      <ItemRow
        icon={sourceKind.icon}
        title={review.proposed.title}
        subtitle={
          <>
            {prefix}
            {before ? <Text style={styles.replaced}>{before}</Text> : null}
            {before ? ' → ' : null}
            {after}
          </>
        }
        note={
          expiry && (
            <AppText variant="captionStrong" color="warning">
              {expiry}
            </AppText>
          )
        }
        chip={<Chip label={kind.label} tone={kind.tone} />}
        receivedAt={review.createdAt}
        aria-label={spokenParts.filter(Boolean).join(', ')}
        isBusy={isPending}
        disabled={isPending}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          actions.find(({ name }) => name === actionName)?.run?.()
        }
        onPress={() => navigation.navigate('ReviewDetail', { reviewId: review.id })}
      />
    </SwipeRow>
  )
}

const styles = StyleSheet.create({
  replaced: { textDecorationLine: 'line-through' },
})
