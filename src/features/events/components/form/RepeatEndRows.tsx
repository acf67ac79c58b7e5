import { addMonths, addYears } from 'date-fns'
import { Separator } from '@/components/Card'
import type { Choice } from '@/components/ChoiceSheet'
import { FormRow } from '@/components/FormRow'
import { useServices } from '@/services'
import { formatCount } from '@/utils/formatCount'
import { getRepeatCount, getRepeatUntil, setRepeatUntil } from '../../utils/repeatRules'
import { ChoiceField } from './ChoiceField'

type RepeatEnd = 'never' | 'date' | 'count'

const CHOICES: Choice<RepeatEnd>[] = [
  { value: 'never', label: 'Never' },
  { value: 'date', label: 'On a date' },
]

/** About a school term, or long enough for a yearly event to recur. */
const suggestLastDay = (rule: string, start: Date) =>
  rule.startsWith('FREQ=YEARLY') ? addYears(start, 3) : addMonths(start, 3)

interface Props {
  rule: string
  start: Date
  onChange: (rule: string) => void
}

export const RepeatEndRows = ({ rule, start, onChange }: Props) => {
  const { DateTimePicker } = useServices()
  const until = getRepeatUntil(rule)
  const count = getRepeatCount(rule)
  const countChoices: Choice<RepeatEnd>[] = count
    ? [{ value: 'count', label: `After ${formatCount(count, 'event')}` }]
    : []
  const changeUntil = (lastDay: Date | null) => onChange(setRepeatUntil(rule, lastDay))

  return (
    <>
      <ChoiceField<RepeatEnd>
        label="End repeat"
        choices={[...CHOICES, ...countChoices]}
        value={countChoices[0]?.value ?? (until ? 'date' : 'never')}
        onChange={end => changeUntil(end === 'date' ? suggestLastDay(rule, start) : null)}
      />
      {until && (
        <>
          <Separator />
          <FormRow label="Until">
            <DateTimePicker
              mode="date"
              accessibilityLabel="Repeat until"
              value={until}
              onChange={changeUntil}
            />
          </FormRow>
        </>
      )}
    </>
  )
}
