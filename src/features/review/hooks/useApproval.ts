import { getData } from '@/api/client'
import { ApiError, OfflineError } from '@/api/errors'
import { useAction } from '@/api/useAction'
import { useServices } from '@/services'
import { useIsOnline, useShowToast } from '@/store/AppContext'
import type { Review, ReviewDetail } from '@/types/api'
import {
  APPROVAL_RESOURCES,
  getReviewParams,
  useCalendarName,
  useUndoableToast,
} from './useReviewDecisions'
import type { ReviewForm } from './useReviewForm'

const STALE_EVENT_MESSAGE =
  'Someone has just changed this event. Your edits are kept: check it and approve again.'

/** Approves a review with the form's edits. A failure leaves the form as it is. */
export const useApproval = (
  review: ReviewDetail,
  { form, current, approvalBody }: ReviewForm,
  onApproved: () => void,
) => {
  const { haptics } = useServices()
  const calendarName = useCalendarName()(form.calendarId)
  const isOnline = useIsOnline()
  const showToast = useShowToast()
  const showUndoableToast = useUndoableToast()

  // The response has the final kind: an update becomes a new event if its target is deleted.
  const showConfirmation = ({ kind }: Review) => {
    if (kind === 'new') {
      showUndoableToast(`Added to ${calendarName}`, [review])
    } else if (review.isCancellation) {
      showToast({ message: `Removed from ${calendarName}` })
    } else {
      showToast({ message: `${current ? 'Updated in' : 'Added to'} ${calendarName}` })
    }
  }

  const action = useAction({
    perform: api =>
      getData(
        api.POST('/reviews/{review_id}/approve', {
          params: getReviewParams(review),
          body: approvalBody,
        }),
      ),
    invalidates: APPROVAL_RESOURCES,
    errorDisplay: 'inline',
    onSuccess: approvedReview => {
      haptics.trigger('success')
      showConfirmation(approvedReview)
      onApproved()
    },
    onError: error => {
      haptics.trigger('error')
      form.showServerErrors(error)
    },
  })

  const describeFailure = () => {
    if (action.error instanceof ApiError && action.error.code === 'stale_sequence') {
      return STALE_EVENT_MESSAGE
    }
    const isReconnected = action.error instanceof OfflineError && isOnline
    if (action.error && !isReconnected) {
      return action.errorMessage
    }
    // The field with the error may be scrolled out of view.
    return Object.keys(form.errors).length > 0 ? 'Check the marked fields.' : null
  }

  const approve = () => {
    action.clearError()
    if (form.validate()) {
      action.run()
    }
  }

  return {
    approve,
    isPending: action.isPending,
    errorMessage: describeFailure(),
  }
}
