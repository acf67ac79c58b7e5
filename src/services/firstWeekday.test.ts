import { getFirstWeekday } from './firstWeekday'

test.each([
  ['US', 0],
  ['GB', 1],
  ['MV', 5],
  ['EG', 6],
  ['', 1],
])('weeks in region "%s" start on day %i', (region, expected) => {
  expect(getFirstWeekday(region)).toBe(expected)
})
