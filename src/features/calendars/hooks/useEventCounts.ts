import { addWeeks, endOfMonth, format, formatISO, startOfMonth, subWeeks } from 'date-fns'
import { useMemo } from 'react'
import { useResource } from '@/api/useResource'
import { loadEventPage } from '@/features/events/hooks/useEventPages'
import { countEventsByDate } from '@/features/events/utils/eventDays'
import type { CalendarEvent } from '@/types/api'

/** The API's largest page. */
const PAGE_SIZE = 500

/**
 * The number of events on each date of `day`'s month and of the weeks that overlap it.
 * `fallbackEvents` are counted until the month has loaded.
 */
export const useEventCounts = (calendarId: string, day: Date, fallbackEvents: CalendarEvent[]) => {
  const { data: monthEvents } = useResource({
    key: ['events', 'month', calendarId, format(day, 'yyyy-MM')],
    load: async api => {
      const from = formatISO(subWeeks(startOfMonth(day), 1))
      const to = formatISO(addWeeks(endOfMonth(day), 1))
      const events: CalendarEvent[] = []
      let cursor: string | null = null
      do {
        const page = await loadEventPage(
          api,
          { calendarId },
          { from, to, cursor: cursor ?? undefined, limit: PAGE_SIZE },
        )
        events.push(...page.items)
        cursor = page.nextCursor
      } while (cursor)
      return events
    },
    isPersisted: false,
  })
  const events = monthEvents ?? fallbackEvents
  return useMemo(() => countEventsByDate(events), [events])
}
