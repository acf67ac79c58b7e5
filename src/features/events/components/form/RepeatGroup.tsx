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
  const { rrule, start } = form.draft
  const firstDay = rrule && findFirstDay(rrule, start)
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
            weekdays={getWeekdays(rrule, start)}
            onChange={weekdays => changeRule(setWeekdays(rrule, weekdays))}
          />
        )}
        {rrule && <RepeatEndRows rule={rrule} start={start} onChange={changeRule} />}
      </Card>
      {previous && previous.rrule !== rrule && (
        <PreviousValue
          text={previous.rrule ? describeRule(previous.rrule, dateFormat) : 'not repeating'}
          style={styles.note}
        />
      )}
      {firstDay && !isSameDay(firstDay, start) && (
        <Footnote>The first one is on {dateFormat.formatLongDay(firstDay)}.</Footnote>
      )}
      <ErrorText message={form.errors.rrule} style={styles.note} />
    </View>
  )
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
})
