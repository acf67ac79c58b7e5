import {
  addMonths,
  eachDayOfInterval,
  endOfMonth,
  format,
  isSameDay,
  isSameMonth,
  isToday,
  startOfDay,
  startOfMonth,
  startOfWeek,
} from 'date-fns'
import { useState } from 'react'

import type { DateTimePickerProps } from '@/services'
import { mergePickedValue } from '@/services/mergePickedValue'

import { device } from './device'

export const MonthGrid = ({ value, minimumDate, onChange }: DateTimePickerProps) => {
  const [month, setMonth] = useState(() => startOfMonth(value))
  const days = eachDayOfInterval({
    start: startOfWeek(month, { weekStartsOn: device.getFirstWeekday() }),
    end: endOfMonth(month),
  })

  return (
    <div className="month">
      <header>
        <strong>{format(month, 'MMMM yyyy')}</strong>
        <button aria-label="Previous month" onClick={() => setMonth(addMonths(month, -1))}>
          ‹
        </button>
        <button aria-label="Next month" onClick={() => setMonth(addMonths(month, 1))}>
          ›
        </button>
      </header>
      <div className="month-days">
        {days.slice(0, 7).map(day => (
          <small key={day.getDay()}>{format(day, 'EEE')}</small>
        ))}
        {days.map(day => (
          <button
            key={day.getTime()}
            aria-label={format(day, 'd MMMM yyyy')}
            aria-pressed={isSameDay(day, value)}
            aria-current={isToday(day) && 'date'}
            data-outside={!isSameMonth(day, month)}
            disabled={minimumDate && day < startOfDay(minimumDate)}
            onClick={() => onChange(mergePickedValue(value, day, 'date'))}>
            {day.getDate()}
          </button>
        ))}
      </div>
    </div>
  )
}
