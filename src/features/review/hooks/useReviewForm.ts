import { useState } from 'react'
import { useEventForm } from '@/features/events/hooks/useEventForm'
import { createDraft, type EventValues, getChanges } from '@/features/events/utils/eventDraft'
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
  const edits = getChanges(createDraft(base), form.draft)

  if (JSON.stringify(latestBase) !== JSON.stringify(base)) {
    setBase(latestBase)
    form.update(createDraft({ ...latestBase, ...edits }))
  }

  const current = isAddedAsNew ? null : review.current
  const approvalBody: Schemas['Approval'] = {
    ...edits,
    ...(isAddedAsNew && { asNewEvent: true }),
    ...(current && { sequence: current.sequence }),
  }
  return {
    form,
    /** The event that approval changes. Null when it adds one. */
    current,
    hasEdits: Object.keys(edits).length > 0,
    hasEditedTime: 'start' in edits,
    approvalBody,
    isAddedAsNew,
    /** An update stays in its event's calendar, so a calendar chosen for a new event is reset. */
    toggleAddedAsNew: () => {
      setIsAddedAsNew(!isAddedAsNew)
      form.update({ calendarId: review.calendarId })
    },
  }
}

export type ReviewForm = ReturnType<typeof useReviewForm>
