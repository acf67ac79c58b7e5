// A rule stays the API's RFC 5545 text, so an edit keeps every part that it does not touch.
import { format, getDay, parse } from 'date-fns'
import { RRule } from 'rrule'
import type { DateFormat } from '@/utils/dateFormat'
import { formatCount } from '@/utils/formatCount'

type RuleParts = Record<string, string | undefined>

/** Indexed as `Date.getDay`. */
const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA']
const UNTIL_FORMAT = 'yyyyMMdd'

export const REPEAT_PRESETS = [
  'FREQ=DAILY',
  'FREQ=WEEKLY',
  'FREQ=WEEKLY;INTERVAL=2',
  'FREQ=MONTHLY',
  'FREQ=YEARLY',
]

const parseRule = (rule: string): RuleParts =>
  Object.fromEntries(rule.split(';').map(part => part.split('=')))

/** Orders the parts as the server does: FREQ, then alphabetically. */
const formatRule = ({ FREQ, ...parts }: RuleParts): string => {
  const otherParts = Object.entries(parts).filter(([, value]) => value !== undefined)
  return [`FREQ=${FREQ}`, ...otherParts.map(part => part.join('=')).sort()].join(';')
}

const changeRule = (rule: string, parts: RuleParts) => formatRule({ ...parseRule(rule), ...parts })

export const isWeekly = (rule: string) => parseRule(rule).FREQ === 'WEEKLY'

export const getRepeatUntil = (rule: string): Date | null => {
  const { UNTIL } = parseRule(rule)
  return UNTIL ? parse(UNTIL.slice(0, UNTIL_FORMAT.length), UNTIL_FORMAT, new Date()) : null
}

export const getRepeatCount = (rule: string): number | null => Number(parseRule(rule).COUNT) || null

/** Ends the rule on `lastDay`, or never. */
export const setRepeatUntil = (rule: string, lastDay: Date | null) =>
  changeRule(rule, { COUNT: undefined, UNTIL: lastDay ? format(lastDay, UNTIL_FORMAT) : undefined })

/** What the Repeat sheet chooses: the rule without its end and without a weekly rule's days. */
export const getPattern = (rule: string) =>
  changeRule(setRepeatUntil(rule, null), isWeekly(rule) ? { BYDAY: undefined } : {})

/** Replaces the pattern of `rule`. Its end stays, and so do its days if it stays weekly. */
export const setPattern = (rule: string | null, pattern: string) => {
  if (!rule) {
    return pattern
  }
  const { UNTIL, COUNT, BYDAY } = parseRule(rule)
  const staysWeekly = isWeekly(rule) && isWeekly(pattern)
  return changeRule(pattern, { UNTIL, COUNT, ...(staysWeekly && { BYDAY }) })
}

/** The days of a weekly rule, as `Date.getDay` numbers. Without BYDAY, it is the day of `start`. */
export const getWeekdays = (rule: string, start: Date): number[] =>
  parseRule(rule)
    .BYDAY?.split(',')
    .map(code => WEEKDAY_CODES.indexOf(code)) ?? [getDay(start)]

export const setWeekdays = (rule: string, weekdays: number[]) =>
  changeRule(rule, { BYDAY: WEEKDAY_CODES.filter((_, day) => weekdays.includes(day)).join(',') })

/** A weekly rule whose only day is that of `oldStart` follows the start to its new day. */
export const moveRule = (rule: string, oldStart: Date, newStart: Date) =>
  isWeekly(rule) && parseRule(rule).BYDAY === WEEKDAY_CODES[getDay(oldStart)]
    ? setWeekdays(rule, [getDay(newStart)])
    : rule

/** The day of the first occurrence from `start` on, or null if the rule ends before it. */
export const findFirstDay = (rule: string, start: Date): Date | null => {
  // rrule works in UTC, so the local day goes in and comes out as a UTC midnight.
  const dtstart = new Date(Date.UTC(start.getFullYear(), start.getMonth(), start.getDate()))
  const first = new RRule({ ...RRule.parseString(rule), dtstart }).after(dtstart, true)
  return first && new Date(first.getUTCFullYear(), first.getUTCMonth(), first.getUTCDate())
}

/** "Every 2 weeks" or "Every month on the 2nd Tuesday". The rule's end is left out. */
export const describePattern = (rule: string): string => {
  const { BYSETPOS, ...parts } = parseRule(setRepeatUntil(rule, null))
  // rrule has no words for BYSETPOS, but a position among one weekday is a numbered weekday.
  if (BYSETPOS && !WEEKDAY_CODES.includes(parts.BYDAY ?? '')) {
    return `${describePattern(formatRule({ FREQ: parts.FREQ, INTERVAL: parts.INTERVAL }))}, on a set day`
  }
  const BYDAY = BYSETPOS ? `${BYSETPOS}${parts.BYDAY}` : parts.BYDAY
  const text = RRule.fromString(formatRule({ ...parts, BYDAY })).toText()
  return text.replace(/^every/, 'Every')
}

/** "Until 27 Mar 2027" or "6 times", and undefined for a rule without an end. */
export const describeRepeatEnd = (rule: string, { formatDate }: DateFormat): string | undefined => {
  const until = getRepeatUntil(rule)
  const count = getRepeatCount(rule)
  if (until) {
    return `Until ${formatDate(until)}`
  }
  return count ? formatCount(count, 'time') : undefined
}

/** "Every week on Saturday · Until 27 Mar 2027" */
export const describeRule = (rule: string, dateFormat: DateFormat): string =>
  [describePattern(rule), describeRepeatEnd(rule, dateFormat)].filter(Boolean).join(' · ')
