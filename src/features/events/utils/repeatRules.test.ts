import {
  describePattern,
  findFirstDay,
  getPattern,
  moveRule,
  setPattern,
  setRepeatUntil,
} from './repeatRules'

const SATURDAY = new Date(2027, 0, 16, 9)
const SUNDAY = new Date(2027, 0, 17, 9)

test.each([
  ['FREQ=DAILY;COUNT=5', 'Every day'],
  ['FREQ=WEEKLY;INTERVAL=2', 'Every 2 weeks'],
  ['FREQ=WEEKLY;BYDAY=MO,WE;UNTIL=20270327', 'Every week on Monday, Wednesday'],
  ['FREQ=MONTHLY;BYDAY=2TU', 'Every month on the 2nd Tuesday'],
  ['FREQ=MONTHLY;BYDAY=FR;BYSETPOS=-1', 'Every month on the last Friday'],
  ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=1', 'Every month, on a set day'],
  ['FREQ=YEARLY', 'Every year'],
])('%s reads "%s"', (rule, expected) => {
  expect(describePattern(rule)).toBe(expected)
})

test('the pattern of a weekly rule has neither days nor an end', () => {
  expect(getPattern('FREQ=WEEKLY;BYDAY=SA;UNTIL=20270327')).toBe('FREQ=WEEKLY')
})

test('a new pattern keeps the end', () => {
  expect(setPattern('FREQ=WEEKLY;BYDAY=SA;UNTIL=20270327', 'FREQ=DAILY')).toBe(
    'FREQ=DAILY;UNTIL=20270327',
  )
})

test('another weekly pattern keeps the days', () => {
  expect(setPattern('FREQ=WEEKLY;BYDAY=MO,WE', 'FREQ=WEEKLY;INTERVAL=2')).toBe(
    'FREQ=WEEKLY;BYDAY=MO,WE;INTERVAL=2',
  )
})

test('an end date replaces a count', () => {
  expect(setRepeatUntil('FREQ=DAILY;COUNT=5', SUNDAY)).toBe('FREQ=DAILY;UNTIL=20270117')
})

test('a rule on the day of the start follows the start', () => {
  expect(moveRule('FREQ=WEEKLY;BYDAY=SA', SATURDAY, SUNDAY)).toBe('FREQ=WEEKLY;BYDAY=SU')
})

test('a rule on several days keeps them when the start moves', () => {
  expect(moveRule('FREQ=WEEKLY;BYDAY=WE,SA', SATURDAY, SUNDAY)).toBe('FREQ=WEEKLY;BYDAY=WE,SA')
})

test('the first day is the first one that fits the rule', () => {
  expect(findFirstDay('FREQ=WEEKLY;BYDAY=MO', SATURDAY)).toEqual(new Date(2027, 0, 18))
})

test('a rule that ends on the day of the start has that day', () => {
  expect(findFirstDay('FREQ=DAILY;UNTIL=20270116', SATURDAY)).toEqual(new Date(2027, 0, 16))
})

test('a rule that ends before the start has no first day', () => {
  expect(findFirstDay('FREQ=DAILY;UNTIL=20270116', SUNDAY)).toBeNull()
})
