import { type Api, getData } from '@/api/client'
import { hasStatus } from '@/api/errors'
import type { EventParams } from '@/navigation/types'

/** Addresses one occurrence of a series or, without `occurrenceDate`, the whole event. */
export const getRequestParams = ({ eventId, occurrenceDate }: EventParams) => ({
  path: { event_id: eventId },
  query: { occurrenceDate: occurrenceDate ?? undefined },
})

export const loadEvent = (api: Api, target: EventParams) =>
  getData(api.GET('/events/{event_id}', { params: getRequestParams(target) }))

/** Someone else saved the event after it was loaded. */
export const isStaleSequenceError = (error: unknown) =>
  hasStatus(error, 409) && error.code === 'stale_sequence'
