import { useState } from 'react'
import { ApiError } from '@/api/errors'
import { useServices } from '@/services'
import {
  createDraft,
  type DraftErrors,
  type EventDraft,
  type EventValues,
  findMissingValues,
  findTimeErrors,
  getChanges,
  getValues,
  moveStart,
  switchAllDay,
} from '../utils/eventDraft'

const FIELDS_WITH_ERROR_TEXT = ['title', 'location', 'notes', 'start', 'end', 'rrule', 'calendarId']

/** The state of the form groups. `initialValues` is read once, so a reload never loses a draft. */
export const useEventForm = (initialValues: EventValues) => {
  const { haptics } = useServices()
  const [original, setOriginal] = useState(() => createDraft(initialValues))
  const [draft, setDraft] = useState(original)
  const [wasSubmitted, setWasSubmitted] = useState(false)
  const [serverErrors, setServerErrors] = useState<DraftErrors>({})

  const changeDraft = (getNextDraft: (current: EventDraft) => EventDraft) => {
    setDraft(getNextDraft)
    setServerErrors({})
  }

  const timeErrors = findTimeErrors(draft)
  const ownErrors = { ...timeErrors, ...findMissingValues(draft) }
  const errors: DraftErrors = { ...serverErrors, ...(wasSubmitted ? ownErrors : timeErrors) }
  const { calendarId, ...fields } = getValues(draft)
  const { calendarId: changedCalendarId, ...changedFields } = getChanges(original, draft)
  const changes = { ...changedFields, ...(changedCalendarId && { calendarId: changedCalendarId }) }

  return {
    original,
    draft,
    errors,
    /** Every field but the calendar, as the API takes it. */
    fields,
    calendarId,
    /** Only what differs from `initialValues`, as the API takes it. */
    changes,
    hasChanges: Object.keys(changes).length > 0,
    update: (values: Partial<EventDraft>) => changeDraft(current => ({ ...current, ...values })),
    setStart: (start: Date) => changeDraft(current => moveStart(current, start)),
    setAllDay: (allDay: boolean) => changeDraft(current => switchAllDay(current, allDay)),
    /** Starts again from `latestValues`, with the user's changes still applied. */
    rebase: (latestValues: EventValues) => {
      setOriginal(createDraft(latestValues))
      changeDraft(current => createDraft({ ...latestValues, ...getChanges(original, current) }))
    },
    /** Shows every error, and returns whether there is none. */
    validate: () => {
      const isValid = Object.keys(ownErrors).length === 0
      setWasSubmitted(true)
      if (!isValid) {
        haptics.trigger('error')
      }
      return isValid
    },
    /** Shows a refusal beside the fields that it names, and returns whether it names any. */
    showServerErrors: (error: Error) => {
      const fieldErrors = error instanceof ApiError ? error.fields : {}
      setServerErrors(fieldErrors)
      return FIELDS_WITH_ERROR_TEXT.some(name => name in fieldErrors)
    },
  }
}

export type EventForm = ReturnType<typeof useEventForm>
