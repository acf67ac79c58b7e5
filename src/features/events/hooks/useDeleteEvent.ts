import { useAction } from '@/api/useAction'
import { useOnlineGuard } from '@/hooks/useOnlineGuard'
import type { EventParams } from '@/navigation/types'
import { type Dialogs, useServices } from '@/services'
import { useShowToast } from '@/store/AppContext'
import type { CalendarEvent } from '@/types/api'
import { isSeries } from '../utils/eventDays'
import { getRequestParams } from '../utils/eventRequests'

/** Resolves with what to delete, or null if the user cancels. */
const askForTarget = async (
  dialogs: Dialogs,
  event: CalendarEvent,
): Promise<EventParams | null> => {
  const { id: eventId, occurrenceDate } = event
  const title = `Delete “${event.title}”?`
  if (occurrenceDate) {
    const choice = await dialogs.showMenu({
      title,
      message: 'This event repeats.',
      actions: [
        { key: 'occurrence', label: 'Delete this event only', isDestructive: true },
        { key: 'series', label: 'Delete the whole series', isDestructive: true },
      ],
    })
    return choice && (choice === 'series' ? { eventId } : { eventId, occurrenceDate })
  }
  const subject = isSeries(event) ? 'The whole series' : 'It'
  const isConfirmed = await dialogs.confirm({
    title,
    message: `${subject} will be removed for everyone who shares or subscribes to this calendar.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  })
  return isConfirmed ? { eventId } : null
}

export const useDeleteEvent = (event: CalendarEvent, onDeleted: () => void) => {
  const { dialogs, haptics } = useServices()
  const showToast = useShowToast()
  const guardOnline = useOnlineGuard()
  const remove = useAction({
    perform: (api, target: EventParams) =>
      api.DELETE('/events/{event_id}', { params: getRequestParams(target) }),
    // Deleting an event expires the pending updates to it.
    invalidates: ['events', 'calendars', 'reviews', 'sourceItems'],
    onSuccess: (_, target) => {
      const isWholeSeries = isSeries(event) && !target.occurrenceDate
      haptics.trigger('success')
      showToast({ message: isWholeSeries ? 'Series deleted' : 'Event deleted' })
      onDeleted()
    },
  })

  return {
    isDeleting: remove.isPending,
    confirmAndDelete: guardOnline(async () => {
      const target = await askForTarget(dialogs, event)
      if (target) {
        await remove.run(target)
      }
    }),
  }
}
