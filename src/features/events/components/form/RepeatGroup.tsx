import { isSameDay } from 'date-fns'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { ErrorText } from '@/components/ErrorText'
import { Footnote } from '@/components/Section'
import { useDateFormat } from '@/hooks/useDateFormat'
import { spacing } from '@/theme'
import {
  describePattern,
  describeRule,
  findFirstDay,
  getPattern,
  getWeekdays,
  isWeekly,
  REPEAT_PRESETS,
  setPattern,
  setWeekdays,
} from '../../utils/repeatRules'
import { describeRuleZone, getRuleDay } from '../../utils/ruleZone'
import { ChoiceField } from './ChoiceField'
import { PreviousValue } from './PreviousValue'
import { RepeatEndRows } from './RepeatEndRows'
import type { GroupProps } from './types'
import { WeekdayPicker } from './WeekdayPicker'

/** The presets, then the event's own pattern if it is none of them. */
const listChoices = (originalRule: string | null) => {
  const patterns = new Set([...REPEAT_PRESETS, ...(originalRule ? [getPattern(originalRule)] : [])])
  return [
    { value: null, label: 'Never' },
    ...[...patterns].map(pattern => ({ value: pattern, label: describePattern(pattern) })),
  ]
}

export const RepeatGroup = ({ form, previous }: GroupProps) => {
  const dateFormat = useDateFormat()
  const { rrule } = form.draft
  const startDay = getRuleDay(form.draft)
  const zoneName = rrule && describeRuleZone(form.draft)
  const firstDay = rrule && findFirstDay(rrule, startDay)
  const changeRule = (rule: string | null) => form.update({ rrule: rule })

  return (
    <View>
      <Card>
        <ChoiceField
          label="Repeat"
          choices={listChoices(form.original.rrule)}
          value={rrule && getPattern(rrule)}
          onChange={pattern => changeRule(pattern && setPattern(rrule, pattern))}
        />
        {rrule && isWeekly(rrule) && (
          <WeekdayPicker
            weekdays={getWeekdays(rrule, startDay)}
            onChange={weekdays => changeRule(setWeekdays(rrule, weekdays))}
          />
        )}
        {rrule && <RepeatEndRows rule={rrule} start={startDay} onChange={changeRule} />}
      </Card>
      {previous && previous.rrule !== rrule && (
        <PreviousValue
          text={previous.rrule ? describeRule(previous.rrule, dateFormat) : 'not repeating'}
          style={styles.note}
        />
      )}
      {zoneName && (
        <Footnote>
          These days are in {zoneName}, where it starts on {dateFormat.formatLongWeekday(startDay)}.
        </Footnote>
      )}
      {firstDay && !isSameDay(firstDay, startDay) && (
        <Footnote>The first one is on {dateFormat.formatLongDay(firstDay)}.</Footnote>
      )}
      <ErrorText message={form.errors.rrule} style={styles.note} />
    </View>
  )
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
})
