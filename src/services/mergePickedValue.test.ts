import { mergePickedValue } from './mergePickedValue'

const value = new Date('2027-03-20T16:20')

test('picking a date keeps the time of day across a clock change', () => {
  expect(mergePickedValue(value, new Date('2027-04-03T00:00'), 'date')).toEqual(
    new Date('2027-04-03T16:20'),
  )
})

test('picking a time keeps the date', () => {
  expect(mergePickedValue(value, new Date('2000-01-01T09:05:33'), 'time')).toEqual(
    new Date('2027-03-20T09:05'),
  )
})
