import { formatISO, startOfToday } from 'date-fns'
import { type Api, getData } from '@/api/client'
import type { paths } from '@/api/schema'
import { usePagedResource } from '@/api/useResource'
import { parseApiDate } from '@/utils/eventDates'

const PAGE_SIZE = 100
/** Past events go above today's, which the first few leave within reach. */
const FIRST_PAST_PAGE_SIZE = 5
const PAST_PAGE_SIZE = 20

/** One calendar's events, or the matches in all calendars. */
export type AgendaScope = { calendarId: string } | { searchText: string }

type AgendaQuery = paths['/calendars/{calendar_id}/events']['get']['parameters']['query']

export const loadEventPage = (api: Api, scope: AgendaScope, query: AgendaQuery) =>
  getData(
    'calendarId' in scope
      ? api.GET('/calendars/{calendar_id}/events', {
          params: { path: { calendar_id: scope.calendarId }, query },
        })
      : api.GET('/events', { params: { query: { ...query, q: scope.searchText } } }),
  )

/** Events from `firstDate` on. Null means today, under a key that is still cached tomorrow. */
export const useEventsFrom = (scope: AgendaScope, firstDate: string | null, isEnabled = true) =>
  usePagedResource({
    key: ['events', 'from', scope, firstDate],
    loadPage: (api, cursor) => {
      const from = formatISO(firstDate ? parseApiDate(firstDate) : startOfToday())
      return loadEventPage(api, scope, { from, cursor, limit: PAGE_SIZE })
    },
    isEnabled,
    isPersisted: 'calendarId' in scope && firstDate === null,
    keepsPreviousData: 'searchText' in scope,
  })

/** Events that started before today, latest first. */
export const usePastEvents = (scope: AgendaScope, isEnabled: boolean) =>
  usePagedResource({
    key: ['events', 'past', scope],
    loadPage: (api, cursor) =>
      loadEventPage(api, scope, {
        to: formatISO(startOfToday()),
        order: 'desc',
        cursor,
        limit: cursor ? PAST_PAGE_SIZE : FIRST_PAST_PAGE_SIZE,
      }),
    isEnabled,
    isPersisted: 'calendarId' in scope,
  })
