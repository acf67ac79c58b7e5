import { eachDayOfInterval, endOfWeek, startOfWeek } from 'date-fns'
import type { Weekday } from '@/services'

/** The seven days of the week that contains `day`. */
export const listWeekDays = (day: Date, weekStartsOn: Weekday): Date[] =>
  eachDayOfInterval({
    start: startOfWeek(day, { weekStartsOn }),
    end: endOfWeek(day, { weekStartsOn }),
  })
