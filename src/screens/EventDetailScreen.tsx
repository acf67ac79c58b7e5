import { useLayoutEffect } from 'react'
import { useCalendars } from '@/api/resources'
import { ResourceView } from '@/components/ResourceView'
import { Screen } from '@/components/Screen'
import { ReadOnlyBanner } from '@/features/calendars/components/ReadOnlyBanner'
import { DeleteEventButton } from '@/features/events/components/DeleteEventButton'
import { DetailsCard } from '@/features/events/components/detail/DetailsCard'
import { EditEventButton } from '@/features/events/components/detail/EditEventButton'
import { OriginalSection } from '@/features/events/components/detail/OriginalSection'
import { WhenAndWhereCard } from '@/features/events/components/detail/WhenAndWhereCard'
import { useEvent } from '@/features/events/hooks/useEvent'
import type { RootScreenProps } from '@/navigation/types'

export const EventDetailScreen = ({ navigation, route }: RootScreenProps<'EventDetail'>) => {
  const resource = useEvent(route.params, route.params.listedEvent)
  const event = resource.data
  const calendar = useCalendars().data?.find(({ id }) => id === event?.calendarId)

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: event?.canEdit ? () => <EditEventButton event={event} /> : undefined,
    })
  }, [navigation, event])

  return (
    <Screen title={event?.title} titleBarColor={calendar?.color} resource={resource}>
      <ResourceView resource={resource}>
        {loadedEvent => (
          <>
            {calendar && <ReadOnlyBanner calendar={calendar} />}
            <WhenAndWhereCard event={loadedEvent} />
            <DetailsCard event={loadedEvent} calendar={calendar} />
            {loadedEvent.source && <OriginalSection source={loadedEvent.source} />}
            {loadedEvent.canEdit && (
              <DeleteEventButton event={loadedEvent} onDeleted={navigation.goBack} />
            )}
          </>
        )}
      </ResourceView>
    </Screen>
  )
}
