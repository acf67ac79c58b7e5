import type { ResourceName } from '@/api/resourceCache'
import { useCalendars } from '@/api/resources'
import { useAction } from '@/api/useAction'
import { useServices } from '@/services'
import { useShowToast } from '@/store/AppContext'
import type { Review } from '@/types/api'
import { formatCount } from '@/utils/formatCount'

/** What an approval, or its Undo, changes. */
export const APPROVAL_RESOURCES: ResourceName[] = ['reviews', 'calendars', 'events']

export const getReviewParams = ({ id }: Pick<Review, 'id'>) => ({ path: { review_id: id } })

/** Returns a function that confirms a decision with a toast whose Undo reopens `reviews`. */
export const useUndoableToast = () => {
  const { haptics } = useServices()
  const showToast = useShowToast()
  const reopen = useAction({
    perform: async (api, reviews: Review[]) => {
      const requests = reviews.map(review =>
        api.POST('/reviews/{review_id}/reopen', { params: getReviewParams(review) }),
      )
      // A failure reloads the lists, so it is thrown only after every request has finished.
      await Promise.allSettled(requests)
      await Promise.all(requests)
    },
    invalidates: APPROVAL_RESOURCES,
    onSuccess: () => {
      haptics.trigger('impact')
      showToast({ message: 'Back in Review' })
    },
  })
  return (message: string, reviews: Review[]) =>
    showToast({ message, onUndo: () => reopen.run(reviews) })
}

/** Returns a function that gives a calendar's name for a message. */
export const useCalendarName = () => {
  const calendars = useCalendars().data
  return (calendarId: string | null | undefined) =>
    calendars?.find(({ id }) => id === calendarId)?.name ?? 'your calendar'
}

/** Approves, as they are, reviews whose `canQuickApprove` is true. */
export const useQuickApproval = () => {
  const { haptics } = useServices()
  const getCalendarName = useCalendarName()
  const showUndoableToast = useUndoableToast()
  return useAction({
    perform: (api, reviews: Review[]) =>
      api.POST('/reviews/quick-approve', { body: { reviewIds: reviews.map(({ id }) => id) } }),
    invalidates: APPROVAL_RESOURCES,
    onSuccess: (_, reviews) => {
      const countText = reviews.length > 1 ? `: ${formatCount(reviews.length, 'event')}` : ''
      haptics.trigger('success')
      showUndoableToast(`Added to ${getCalendarName(reviews[0]?.calendarId)}${countText}`, reviews)
    },
  })
}

export const useRejection = (review: Review, onRejected?: () => void) => {
  const { haptics } = useServices()
  const showUndoableToast = useUndoableToast()
  return useAction({
    perform: api => api.POST('/reviews/{review_id}/reject', { params: getReviewParams(review) }),
    invalidates: ['reviews'],
    onSuccess: () => {
      haptics.trigger('impact')
      showUndoableToast('Rejected', [review])
      onRejected?.()
    },
  })
}
