import { useState } from 'react'
import { useEventForm } from '@/features/events/hooks/useEventForm'
import type { EventValues } from '@/features/events/utils/eventDraft'
import type { ReviewDetail, Schemas } from '@/types/api'

/** What approval publishes when the user edits nothing. */
const getBaseValues = (review: ReviewDetail, isAddedAsNew: boolean): EventValues => {
  const fields = isAddedAsNew ? review.extracted : review.proposed
  const isOccurrence = review.occurrenceDate !== null && !isAddedAsNew
  return { ...fields, rrule: isOccurrence ? null : fields.rrule, calendarId: review.calendarId }
}

/**
 * The form of a pending review. Its base changes when someone edits the target event or the user
 * chooses "Add as new event". The edits then move onto the new base, so that the form always shows
 * what approval will publish.
 */
export const useReviewForm = (review: ReviewDetail) => {
  const [isAddedAsNew, setIsAddedAsNew] = useState(false)
  const latestBase = getBaseValues(review, isAddedAsNew)
  const [base, setBase] = useState(latestBase)
  const form = useEventForm(base)

  if (JSON.stringify(latestBase) !== JSON.stringify(base)) {
    setBase(latestBase)
    form.rebase(latestBase)
  }

  const current = isAddedAsNew ? null : review.current
  const approvalBody: Schemas['Approval'] = {
    ...form.changes,
    ...(isAddedAsNew && { asNewEvent: true }),
    ...(current && { sequence: current.sequence }),
  }
  return {
    form,
    /** The event that approval changes. Null when it adds one. */
    current,
    approvalBody,
    isAddedAsNew,
    /** Drops the edits that an update has no row for: its calendar, and one occurrence's repeat. */
    toggleAddedAsNew: () => {
      const { calendarId, rrule } = base
      setIsAddedAsNew(!isAddedAsNew)
      form.update(review.occurrenceDate ? { calendarId, rrule } : { calendarId })
    },
  }
}

export type ReviewForm = ReturnType<typeof useReviewForm>
