import { useLayoutEffect } from 'react'
import { HeaderTextButton } from '@/components/HeaderButtons'
import { ExistingEventEditor } from '@/features/events/components/ExistingEventEditor'
import { NewEventEditor } from '@/features/events/components/NewEventEditor'
import type { RootScreenProps } from '@/navigation/types'

export const EventEditorScreen = ({ navigation, route }: RootScreenProps<'EventEditor'>) => {
  const { params } = route
  const isExisting = 'eventId' in params

  useLayoutEffect(() => {
    navigation.setOptions({
      title: isExisting ? 'Edit event' : 'New event',
      headerLeft: () => <HeaderTextButton label="Cancel" onPress={() => navigation.goBack()} />,
    })
  }, [navigation, isExisting])

  return isExisting ? <ExistingEventEditor {...params} /> : <NewEventEditor {...params} />
}
