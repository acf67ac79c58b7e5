import { useState } from 'react'
import { useCalendars } from '@/api/resources'
import { Screen } from '@/components/Screen'
import { getDefaultCalendar } from '@/features/calendars/utils/getDefaultCalendar'
import type { NewEventParams } from '@/navigation/types'
import { useServices } from '@/services'
import { useEventForm } from '../hooks/useEventForm'
import { useSubmitEvent } from '../hooks/useSubmitEvent'
import { createNewEventValues } from '../utils/createNewEventValues'
import { CalendarGroup } from './form/CalendarGroup'
import { NotesGroup } from './form/NotesGroup'
import { RepeatGroup } from './form/RepeatGroup'
import { TimeGroup } from './form/TimeGroup'
import { TitleGroup } from './form/TitleGroup'

export const NewEventEditor = ({
  calendarId,
  initialFields = {},
  sourceItemId,
}: NewEventParams) => {
  const { crypto, device } = useServices()
  const calendars = useCalendars().data
  const initialCalendarId = calendarId ?? getDefaultCalendar(calendars)?.id ?? null
  const form = useEventForm(
    createNewEventValues(initialFields, initialCalendarId, device.getTimeZone()),
  )
  // If a response is lost, the next Save changes the event that the first one created.
  const [idempotencyKey] = useState(() => crypto.createRandomString())
  const calendar = calendars?.find(({ id }) => id === form.calendarId)

  useSubmitEvent({
    form,
    successMessage: calendar ? `Added to ${calendar.name}` : 'Event added',
    save: async api => {
      await api.POST('/calendars/{calendar_id}/events', {
        params: {
          path: { calendar_id: String(form.calendarId) },
          header: { 'Idempotency-Key': idempotencyKey },
        },
        body: form.fields,
      })
      if (sourceItemId) {
        // The event is saved, so a failure here must not invite a second Save. The card then stays.
        const params = { path: { source_item_id: sourceItemId } }
        await api.POST('/source-items/{source_item_id}/dismiss', { params }).catch(() => {})
      }
    },
  })

  return (
    <Screen>
      <TitleGroup form={form} autoFocus={!initialFields.title} />
      <TimeGroup form={form} />
      <RepeatGroup form={form} />
      <CalendarGroup form={form} />
      <NotesGroup form={form} />
    </Screen>
  )
}
