import Repeat from 'lucide-react-native/icons/repeat'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState } from 'react'
import { Banner } from '@/components/Banner'
import { ResourceView } from '@/components/ResourceView'
import { Screen } from '@/components/Screen'
import { Skeleton } from '@/components/Skeleton'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import type { EventParams } from '@/navigation/types'
import type { CalendarEvent } from '@/types/api'
import { useEvent } from '../hooks/useEvent'
import { useEventForm } from '../hooks/useEventForm'
import { useSubmitEvent } from '../hooks/useSubmitEvent'
import { isSeries } from '../utils/eventDays'
import { getRequestParams, isStaleSequenceError, loadEvent } from '../utils/eventRequests'
import { DeleteEventButton } from './DeleteEventButton'
import { CalendarGroup } from './form/CalendarGroup'
import { NotesGroup } from './form/NotesGroup'
import { RepeatGroup } from './form/RepeatGroup'
import { TimeGroup } from './form/TimeGroup'
import { TitleGroup } from './form/TitleGroup'

const CONFLICT_TITLE = 'Someone else changed this event.'
const CONFLICT_MESSAGE = 'Your edits are kept and marked. Check them, then save again.'

/** One occurrence has no rule of its own. */
const getFormValues = (event: CalendarEvent) =>
  event.occurrenceDate ? { ...event, rrule: null } : event

const LoadedEventEditor = ({ openedEvent }: { openedEvent: CalendarEvent }) => {
  const form = useEventForm(getFormValues(openedEvent))
  const [conflictingEvent, setConflictingEvent] = useState<CalendarEvent | null>(null)
  const event = conflictingEvent ?? openedEvent
  const target = { eventId: event.id, occurrenceDate: event.occurrenceDate }
  const isOccurrence = event.occurrenceDate !== null
  const groupProps = { form, previous: conflictingEvent }
  useAnnouncement(conflictingEvent && `${CONFLICT_TITLE} ${CONFLICT_MESSAGE}`)

  const closeEditor = useSubmitEvent({
    form,
    successMessage: 'Event saved',
    save: async api => {
      if (!form.hasChanges) {
        return
      }
      try {
        const body = { ...form.changes, sequence: event.sequence }
        await api.PATCH('/events/{event_id}', { params: getRequestParams(target), body })
      } catch (error) {
        if (isStaleSequenceError(error)) {
          const latestEvent = await loadEvent(api, target)
          form.rebase(getFormValues(latestEvent))
          setConflictingEvent(latestEvent)
        }
        throw error
      }
    },
  })

  const conflictBanner = conflictingEvent && (
    <Banner tone="warning" icon={TriangleAlert} title={CONFLICT_TITLE} message={CONFLICT_MESSAGE} />
  )
  return (
    <Screen footer={conflictBanner}>
      {isSeries(event) && (
        <Banner
          icon={Repeat}
          message={`Changes apply to ${isOccurrence ? 'this event only' : 'the whole series'}.`}
        />
      )}
      <TitleGroup {...groupProps} />
      <TimeGroup {...groupProps} />
      {!isOccurrence && <RepeatGroup {...groupProps} />}
      <CalendarGroup form={form} isCalendarFixed={isOccurrence} />
      <NotesGroup {...groupProps} />
      <DeleteEventButton event={event} onDeleted={closeEditor} />
    </Screen>
  )
}

/** Waits for the latest version, then holds on to it, so that no reload can close the form. */
export const ExistingEventEditor = (target: EventParams) => {
  const resource = useEvent(target)
  const [openedEvent, setOpenedEvent] = useState<CalendarEvent>()
  if (!openedEvent && resource.data && !resource.isLoading) {
    setOpenedEvent(resource.data)
  }
  if (openedEvent) {
    return <LoadedEventEditor openedEvent={openedEvent} />
  }
  const skeleton = <Skeleton rowCounts={[2, 3, 2]} />
  return (
    <Screen>
      <ResourceView resource={resource} skeleton={skeleton}>
        {() => skeleton}
      </ResourceView>
    </Screen>
  )
}
