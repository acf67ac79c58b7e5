import { useAction } from '@/api/useAction'
import { Sheet } from '@/components/Sheet'
import type { Calendar } from '@/types/api'
import { CalendarForm, type CalendarValues } from './CalendarForm'

interface Props {
  calendar: Calendar
  isVisible: boolean
  onClose: () => void
}

export const RenameCalendarSheet = ({ calendar, isVisible, onClose }: Props) => {
  const rename = useAction({
    perform: (api, body: CalendarValues) =>
      api.PATCH('/calendars/{calendar_id}', {
        params: { path: { calendar_id: calendar.id } },
        body,
      }),
    invalidates: ['calendars'],
    errorDisplay: 'inline',
    onSuccess: onClose,
  })
  return (
    <Sheet
      isVisible={isVisible}
      title="Rename calendar"
      onClose={onClose}
      onClosed={rename.clearError}>
      <CalendarForm initialValues={calendar} submitLabel="Save" save={rename} />
    </Sheet>
  )
}
