import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { useNotificationPermission } from '@/features/account/hooks/useNotificationPermission'
import { CalendarPickerRow } from '@/features/calendars/components/CalendarPickerRow'
import { useDateFormat } from '@/hooks/useDateFormat'
import { useServices } from '@/services'
import { describeAlert, getAlertPresets } from '../../utils/alertTimes'
import { ChoiceField } from './ChoiceField'
import type { GroupProps } from './types'

interface Props extends Pick<GroupProps, 'form'> {
  calendarLabel?: string
  /** Leaves the calendar out, for an event that cannot move to another one. */
  isCalendarFixed?: boolean
}

export const CalendarGroup = ({ form, calendarLabel = 'Calendar', isCalendarFixed }: Props) => {
  const dateFormat = useDateFormat()
  const { links } = useServices()
  const { permission, requestPermission } = useNotificationPermission()
  const { alertMinutes, allDay, calendarId } = form.draft
  const hasAlert = alertMinutes !== null
  const alertValues = new Set([null, ...getAlertPresets(allDay), alertMinutes])

  return (
    <Card>
      {!isCalendarFixed && (
        <CalendarPickerRow
          label={calendarLabel}
          calendarId={calendarId}
          error={form.errors.calendarId}
          onChange={id => form.update({ calendarId: id })}
        />
      )}
      <ChoiceField
        label="Alert"
        choices={[...alertValues].map(value => ({
          value,
          label: describeAlert(value, allDay, dateFormat),
        }))}
        value={alertMinutes}
        onChange={value => form.update({ alertMinutes: value })}
        onClosed={() => hasAlert && permission === 'undetermined' && requestPermission()}
      />
      {hasAlert && permission === 'denied' && (
        <ListRow
          title="Turn on notifications"
          subtitle="They’re off in Settings, so this phone can’t alert you."
          color="action"
          isStrong={false}
          onPress={() => links.openSettings()}
        />
      )}
    </Card>
  )
}
