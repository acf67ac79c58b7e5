import {
  addDays,
  addMilliseconds,
  differenceInCalendarDays,
  differenceInMilliseconds,
  formatISO,
  setHours,
} from 'date-fns'
import type { EventFields } from '@/types/api'
import { formatApiDate, getLastDay, parseApiDate } from '@/utils/eventDates'
import { convertAlert } from './alertTimes'
import { findFirstDay, moveRule } from './repeatRules'
import { getRuleDay } from './ruleZone'

/** The hour at which an event starts when only its day is known. */
export const DEFAULT_START_HOUR = 9

/** What the form edits, as the API writes it. */
export type EventValues = EventFields & { calendarId: string | null }

/** What the form edits, as the screen shows it. */
export interface EventDraft {
  title: string
  location: string
  notes: string
  allDay: boolean
  /** All-day events keep a time of day too, for when All-day is switched off. */
  start: Date
  /** For an all-day event this is the last day itself, whereas the API's end is exclusive. */
  end: Date
  /** Its days are those of `timezone`, whereas the screen shows `start` in the device's zone. */
  rrule: string | null
  timezone: string
  alertMinutes: number | null
  calendarId: string | null
}

export type DraftErrors = Partial<Record<keyof EventDraft, string>>

export const createDraft = (values: EventValues): EventDraft => {
  const start = parseApiDate(values.start)
  return {
    title: values.title,
    location: values.location ?? '',
    notes: values.notes ?? '',
    allDay: values.allDay,
    start: values.allDay ? setHours(start, DEFAULT_START_HOUR) : start,
    end: values.allDay
      ? setHours(getLastDay(values), DEFAULT_START_HOUR + 1)
      : parseApiDate(values.end),
    rrule: values.rrule,
    timezone: values.timezone,
    alertMinutes: values.alertMinutes,
    calendarId: values.calendarId,
  }
}

export const getValues = (draft: EventDraft): EventValues => ({
  ...draft,
  title: draft.title.trim(),
  location: draft.location.trim() || null,
  notes: draft.notes.trim() || null,
  start: draft.allDay ? formatApiDate(draft.start) : formatISO(draft.start),
  end: draft.allDay ? formatApiDate(addDays(draft.end, 1)) : formatISO(draft.end),
})

/** The values that differ. The times go together: the server moves an absent end with the start. */
export const getChanges = (original: EventDraft, draft: EventDraft): Partial<EventValues> => {
  const oldValues: Record<string, unknown> = getValues(original)
  const values = getValues(draft)
  const changes = Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== oldValues[name]),
  )
  const { start, end, allDay } = values
  return 'start' in changes || 'end' in changes ? { ...changes, start, end, allDay } : changes
}

export const endsBeforeStart = ({ start, end, allDay }: EventDraft) =>
  allDay ? differenceInCalendarDays(end, start) < 0 : end < start

/** Keeps the duration, unless the end was before the start and so has none. */
export const moveStart = (draft: EventDraft, start: Date): EventDraft => {
  const movedEnd = draft.allDay
    ? addDays(draft.end, differenceInCalendarDays(start, draft.start))
    : addMilliseconds(draft.end, differenceInMilliseconds(start, draft.start))
  return {
    ...draft,
    start,
    end: endsBeforeStart(draft) ? draft.end : movedEnd,
    rrule: draft.rrule && moveRule(draft.rrule, getRuleDay(draft), getRuleDay({ ...draft, start })),
  }
}

export const switchAllDay = (draft: EventDraft, allDay: boolean): EventDraft => ({
  ...draft,
  allDay,
  rrule: draft.rrule && moveRule(draft.rrule, getRuleDay(draft), getRuleDay({ ...draft, allDay })),
  alertMinutes: draft.alertMinutes === null ? null : convertAlert(draft.alertMinutes, allDay),
})

/** Mistakes that show as soon as they are made. */
export const findTimeErrors = (draft: EventDraft): DraftErrors => ({
  ...(endsBeforeStart(draft) && { end: 'The end can’t be before the start' }),
  ...(draft.rrule &&
    !findFirstDay(draft.rrule, getRuleDay(draft)) && {
      rrule: 'This repeat ends before its first event',
    }),
})

/** Omissions, which show only when the user tries to save. The server checks lengths. */
export const findMissingValues = (draft: EventDraft): DraftErrors => ({
  ...(!draft.title.trim() && { title: 'Enter a title' }),
  ...(!draft.calendarId && { calendarId: 'Choose a calendar' }),
})
