import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import type { CalendarEvent } from '@/types/api'

/** Returns a stable function that opens an event of a list, at once and also offline. */
export const useOpenEvent = () => {
  const navigation = useNavigation()
  return useCallback(
    (event: CalendarEvent) =>
      navigation.navigate('EventDetail', {
        eventId: event.id,
        occurrenceDate: event.occurrenceDate,
        listedEvent: event,
      }),
    [navigation],
  )
}
