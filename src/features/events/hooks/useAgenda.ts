import { useCallback, useMemo, useState } from 'react'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import type { CalendarEvent } from '@/types/api'
import { formatApiDate } from '@/utils/eventDates'
import { createAgendaRows, getStartDate, listDaysBefore, listDaysFrom } from '../utils/agendaRows'
import { type AgendaScope, useEventsFrom, usePastEvents } from './useEventPages'

const NO_EVENTS: CalendarEvent[] = []

const isLoadedThrough = ({ data, hasMore }: ReturnType<typeof useEventsFrom>, date: string) => {
  const lastEvent = data?.at(-1)
  return (
    data !== undefined && (!hasMore || (lastEvent !== undefined && getStartDate(lastEvent) > date))
  )
}

/**
 * The rows of an agenda that starts today or on a selected day. `fallbackEvents` are listed until
 * the first page has loaded, which offline it never does.
 */
export const useAgenda = (scope: AgendaScope, fallbackEvents = NO_EVENTS) => {
  const now = useCurrentTime()
  const today = formatApiDate(now)
  const [selectedDate, setSelectedDate] = useState<string | null>(null)
  const [isPastRequested, setIsPastRequested] = useState(false)
  const selectDate = useCallback(
    (date: string) => setSelectedDate(date === today ? null : date),
    [today],
  )
  const firstDate = selectedDate ?? today

  const upcoming = useEventsFrom(scope, null)
  const needsOwnPages =
    selectedDate !== null && (selectedDate < today || !isLoadedThrough(upcoming, selectedDate))
  const fromSelectedDate = useEventsFrom(scope, selectedDate, needsOwnPages)
  const pages = needsOwnPages ? fromSelectedDate : upcoming

  const hasNoUpcomingMatches = 'searchText' in scope && upcoming.data?.length === 0
  const isPastShown = selectedDate === null && (isPastRequested || hasNoUpcomingMatches)
  const pastPages = usePastEvents(scope, isPastShown)

  const events = pages.data ?? (selectedDate ? NO_EVENTS : fallbackEvents)
  const pastEvents = (isPastShown && pastPages.data) || NO_EVENTS
  // Even without events, a selected day is listed, and so is today where it ends the past.
  const isFirstDateRequired = selectedDate !== null || (isPastShown && 'calendarId' in scope)
  const requiredDate = pages.data && isFirstDateRequired ? firstDate : undefined
  const { rows, hasUpcomingRows } = useMemo(() => {
    const pastDays = listDaysBefore([...pastEvents].reverse(), today)
    const upcomingDays = listDaysFrom(events, firstDate, pages.hasMore)
    return {
      rows: createAgendaRows([...pastDays, ...upcomingDays], requiredDate),
      hasUpcomingRows: upcomingDays.length > 0,
    }
  }, [events, pastEvents, today, firstDate, requiredDate, pages.hasMore])

  return {
    now,
    today,
    rows,
    hasUpcomingRows,
    events,
    pages,
    pastPages,
    firstDate,
    isDateSelected: selectedDate !== null,
    isPastShown,
    hasNoUpcomingMatches,
    hasNoMatches: hasNoUpcomingMatches && pastPages.data?.length === 0,
    selectDate,
    togglePast: () => setIsPastRequested(!isPastRequested),
  }
}

export type Agenda = ReturnType<typeof useAgenda>
