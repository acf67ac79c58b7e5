// The resources that several features read.
import type { Calendar } from '@/types/api'
import { getData } from './client'
import { ApiError } from './errors'
import { type Resource, usePagedResource, useResource } from './useResource'

const RECENT_PAGE_SIZE = 10

export const useMe = () => useResource({ key: ['me'], load: api => getData(api.GET('/me')) })

export const useCalendars = () =>
  useResource({
    key: ['calendars'],
    load: async api => (await getData(api.GET('/calendars'))).items,
  })

/** One entry of the calendar list. Its error is a 404 once the list no longer has it. */
export const useCalendar = (calendarId: string): Resource<Calendar> => {
  const calendars = useCalendars()
  const calendar = calendars.data?.find(({ id }) => id === calendarId)
  const isMissing = calendars.data !== undefined && !calendar && !calendars.isLoading
  const error = isMissing
    ? new ApiError(404, { code: 'not_found', message: 'This calendar is no longer here' })
    : calendars.error
  return { ...calendars, data: calendar, error }
}

/** `firstPage` has the counts for the Review tab's badge. */
export const usePendingReviews = (pollIntervalMs?: number) =>
  usePagedResource({
    key: ['reviews', 'pending'],
    loadPage: (api, cursor) => getData(api.GET('/reviews', { params: { query: { cursor } } })),
    pollIntervalMs,
  })

/** The last week's events that needed no review, newest first. */
export const useRecentOutcomes = (pollIntervalMs?: number) =>
  usePagedResource({
    key: ['sourceItems', 'recentOutcomes'],
    loadPage: (api, cursor) =>
      getData(
        api.GET('/recent-outcomes', { params: { query: { cursor, limit: RECENT_PAGE_SIZE } } }),
      ),
    pollIntervalMs,
  })
