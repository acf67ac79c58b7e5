import { createDateFormat } from '@/utils/dateFormat'
import { convertAlert, describeAlert, getAlertTime } from './alertTimes'

const dateFormat = createDateFormat({ locale: 'en-GB', uses24HourClock: true })

test.each([
  [null, false, 'None'],
  [0, false, 'At the start'],
  [90, false, '1 hour 30 minutes before'],
  [2880, false, '2 days before'],
  [10080, false, '1 week before'],
  [-540, true, 'On the day, 09:00'],
  [360, true, '1 day before, 18:00'],
  [9540, true, '1 week before, 09:00'],
])('alertMinutes=%s with allDay=%s reads "%s"', (alertMinutes, isAllDay, expected) => {
  expect(describeAlert(alertMinutes, isAllDay, dateFormat)).toBe(expected)
})

test.each([
  [30, true, -540],
  [1440, true, 900],
  [-540, false, 60],
  [900, false, 1440],
])('alertMinutes=%s with toAllDay=%s becomes %s', (alertMinutes, toAllDay, expected) => {
  expect(convertAlert(alertMinutes, toAllDay)).toBe(expected)
})

test('an all-day alert keeps its time on the day that the clocks change', () => {
  expect(getAlertTime(new Date(2027, 2, 28), -540, true)).toEqual(new Date(2027, 2, 28, 9))
})
