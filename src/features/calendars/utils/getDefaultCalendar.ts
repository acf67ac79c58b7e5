import type { Calendar } from '@/types/api'

/** Where a new event goes unless the user chooses: the default, else the first that accepts it. */
export const getDefaultCalendar = (calendars: Calendar[] = []): Calendar | undefined => {
  const writableCalendars = calendars.filter(calendar => calendar.canEdit)
  return writableCalendars.find(calendar => calendar.isDefault) ?? writableCalendars[0]
}
