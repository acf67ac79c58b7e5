import { useNavigation } from '@react-navigation/native'
import { HeaderTextButton } from '@/components/HeaderButtons'
import { useOnlineGuard } from '@/hooks/useOnlineGuard'
import { useServices } from '@/services'
import type { CalendarEvent } from '@/types/api'

export const EditEventButton = ({ event }: { event: CalendarEvent }) => {
  const navigation = useNavigation()
  const { dialogs } = useServices()
  const guardOnline = useOnlineGuard()

  const askForScope = () =>
    dialogs.showMenu({
      title: 'This event repeats',
      actions: [
        { key: 'occurrence', label: 'Edit this event only' },
        { key: 'whole', label: 'Edit the whole series' },
      ],
    })

  const openEditor = async () => {
    const scope = event.occurrenceDate ? await askForScope() : 'whole'
    if (scope) {
      const occurrenceDate = scope === 'occurrence' ? event.occurrenceDate : null
      navigation.navigate('EventEditor', { eventId: event.id, occurrenceDate })
    }
  }

  return <HeaderTextButton label="Edit" isStrong onPress={guardOnline(openEditor)} />
}
