import { useMemo } from 'react'
import { hasStatus } from '@/api/errors'
import { type Resource, useResource } from '@/api/useResource'
import type { EventParams } from '@/navigation/types'
import type { CalendarEvent, EventDetail } from '@/types/api'
import { loadEvent } from '../utils/eventRequests'

/** `listedEvent` is used while the cache has nothing as recent, unless the event is gone. */
export const useEvent = (
  target: EventParams,
  listedEvent?: CalendarEvent,
): Resource<EventDetail> => {
  const resource = useResource({
    key: ['events', 'detail', target.eventId, target.occurrenceDate ?? null],
    load: api => loadEvent(api, target),
  })
  const { data: loadedEvent, error } = resource
  const event = useMemo(() => {
    const isListedNewer = listedEvent && listedEvent.sequence > (loadedEvent?.sequence ?? -1)
    return isListedNewer && !hasStatus(error, 404)
      ? { ...listedEvent, source: loadedEvent?.source ?? null }
      : loadedEvent
  }, [listedEvent, loadedEvent, error])
  return { ...resource, data: event }
}
