import { useNavigation } from '@react-navigation/native'
import Check from 'lucide-react-native/icons/check'
import { useLayoutEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useCalendars } from '@/api/resources'
import { Button } from '@/components/Button'
import { ErrorText } from '@/components/ErrorText'
import { useDiscardGuard } from '@/features/events/hooks/useDiscardGuard'
import { spacing } from '@/theme'
import type { ReviewDetail } from '@/types/api'
import { useApproval } from '../hooks/useApproval'
import { useRejection } from '../hooks/useReviewDecisions'
import { useReviewForm } from '../hooks/useReviewForm'
import { getReviewKind } from '../utils/describeReview'
import { EventSummaryCard } from './EventSummaryCard'
import { ReviewFields } from './ReviewFields'
import { ReviewLayout } from './ReviewLayout'
import { ReviewNotices } from './ReviewNotices'

export const PendingReview = ({ review }: { review: ReviewDetail }) => {
  const navigation = useNavigation()
  const reviewForm = useReviewForm(review)
  const leave = useDiscardGuard(reviewForm.form.hasChanges)
  // The user may have left while the request was running.
  const goBack = () => navigation.isFocused() && leave(() => navigation.goBack())
  const approval = useApproval(review, reviewForm, goBack)
  const rejection = useRejection(review, goBack)
  const readOnlyCalendar = useCalendars().data?.find(
    ({ id, canEdit }) => id === reviewForm.form.calendarId && !canEdit,
  )
  const { title } = getReviewKind(reviewForm.isAddedAsNew ? { ...review, kind: 'new' } : review)

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title])

  const footer = (
    <>
      <ErrorText message={approval.errorMessage} style={styles.error} />
      <View style={styles.buttons}>
        <Button
          label="Reject"
          variant="destructive"
          isPending={rejection.isPending}
          disabled={!review.canReject || approval.isPending}
          onPress={() => rejection.run()}
          style={styles.rejectButton}
        />
        <Button
          label="Approve"
          icon={Check}
          isPending={approval.isPending}
          disabled={readOnlyCalendar !== undefined || rejection.isPending}
          onPress={approval.approve}
          style={styles.approveButton}
        />
      </View>
    </>
  )

  return (
    <ReviewLayout review={review} footer={footer}>
      <ReviewNotices review={review} reviewForm={reviewForm} readOnlyCalendar={readOnlyCalendar} />
      {review.isCancellation || !review.canReject ? (
        <EventSummaryCard review={review} />
      ) : (
        <ReviewFields review={review} reviewForm={reviewForm} />
      )}
    </ReviewLayout>
  )
}

const styles = StyleSheet.create({
  error: { paddingBottom: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rejectButton: { flexGrow: 1 },
  approveButton: { flexGrow: 3 },
})
