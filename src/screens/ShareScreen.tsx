import Lock from 'lucide-react-native/icons/lock'
import { useLayoutEffect } from 'react'
import { useCalendar } from '@/api/resources'
import { EmptyState } from '@/components/EmptyState'
import { ResourceView } from '@/components/ResourceView'
import { Screen } from '@/components/Screen'
import { Skeleton } from '@/components/Skeleton'
import { CoOwnersSection } from '@/features/sharing/components/CoOwnersSection'
import { FeedSection } from '@/features/sharing/components/FeedSection'
import { useMembers } from '@/features/sharing/hooks/useMembers'
import type { CalendarsScreenProps } from '@/navigation/types'

export const ShareScreen = ({ navigation, route }: CalendarsScreenProps<'Share'>) => {
  const calendarResource = useCalendar(route.params.calendarId)
  const members = useMembers(route.params.calendarId)
  const refresh = () => Promise.all([calendarResource.refresh(), members.refresh()])
  const headerBackTitle = calendarResource.data?.name

  useLayoutEffect(() => navigation.setOptions({ headerBackTitle }), [navigation, headerBackTitle])

  return (
    <Screen resource={{ ...calendarResource, refresh }}>
      <ResourceView resource={calendarResource} skeleton={<Skeleton rowCounts={[5, 2]} />}>
        {calendar =>
          calendar.feedUrl ? (
            <>
              <FeedSection calendar={calendar} feedUrl={calendar.feedUrl} />
              <CoOwnersSection calendar={calendar} members={members} />
            </>
          ) : (
            <EmptyState
              icon={Lock}
              title="Only the owner can share this"
              message={`Ask ${calendar.ownerEmail} for the link.`}
            />
          )
        }
      </ResourceView>
    </Screen>
  )
}
