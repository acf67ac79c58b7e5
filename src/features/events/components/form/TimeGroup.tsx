import { format, isSameDay } from 'date-fns'
import { Card } from '@/components/Card'
import { FormRow } from '@/components/FormRow'
import { SwitchRow } from '@/components/SwitchRow'
import { useDateFormat } from '@/hooks/useDateFormat'
import { useServices } from '@/services'
import type { DateFormat } from '@/utils/dateFormat'
import { createDraft, type EventDraft } from '../../utils/eventDraft'
import { EvidenceBar } from './EvidenceBar'
import { PreviousValue } from './PreviousValue'
import type { GroupProps } from './types'

type Boundary = 'start' | 'end'

const LABELS = {
  start: { row: 'Starts', date: 'Start date', time: 'Start time' },
  end: { row: 'Ends', date: 'End date', time: 'End time' },
}

const getTimeOfDay = (draft: EventDraft, boundary: Boundary) =>
  draft.allDay ? null : format(draft[boundary], 'HH:mm')

const compareBoundary = (
  previous: EventDraft,
  draft: EventDraft,
  boundary: Boundary,
  { formatShortDate, formatTime }: DateFormat,
) => {
  const isDateChanged = !isSameDay(previous[boundary], draft[boundary])
  const isTimeChanged = getTimeOfDay(previous, boundary) !== getTimeOfDay(draft, boundary)
  const previousParts = [
    isDateChanged && formatShortDate(previous[boundary]),
    isTimeChanged && (previous.allDay ? 'all day' : formatTime(previous[boundary])),
  ]
  return { isDateChanged, isTimeChanged, previousText: previousParts.filter(Boolean).join(', ') }
}

interface RowProps extends GroupProps {
  boundary: Boundary
  onChange: (value: Date) => void
}

const BoundaryRow = ({ form, evidence, previous, boundary, onChange }: RowProps) => {
  const { DateTimePicker } = useServices()
  const dateFormat = useDateFormat()
  const { draft } = form
  const labels = LABELS[boundary]
  const previousDraft = previous ? createDraft({ ...previous, calendarId: null }) : draft
  const difference = compareBoundary(previousDraft, draft, boundary, dateFormat)
  return (
    <FormRow
      label={labels.row}
      error={form.errors[boundary]}
      leading={evidence?.time && <EvidenceBar field="time" />}
      detail={difference.previousText ? <PreviousValue text={difference.previousText} /> : null}>
      <DateTimePicker
        mode="date"
        accessibilityLabel={labels.date}
        value={draft[boundary]}
        onChange={onChange}
        isHighlighted={difference.isDateChanged}
      />
      {!draft.allDay && (
        <DateTimePicker
          mode="time"
          accessibilityLabel={labels.time}
          value={draft[boundary]}
          onChange={onChange}
          isHighlighted={difference.isTimeChanged}
        />
      )}
    </FormRow>
  )
}

/** Below an original, the times that were read from it come before the switch. */
export const TimeGroup = (props: GroupProps) => {
  const { form, evidence } = props
  const allDayRow = (
    <SwitchRow label="All-day" value={form.draft.allDay} onValueChange={form.setAllDay} />
  )
  return (
    <Card>
      {!evidence && allDayRow}
      <BoundaryRow {...props} boundary="start" onChange={form.setStart} />
      <BoundaryRow {...props} boundary="end" onChange={end => form.update({ end })} />
      {evidence && allDayRow}
    </Card>
  )
}
