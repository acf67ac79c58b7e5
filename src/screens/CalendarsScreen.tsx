import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import Plus from 'lucide-react-native/icons/plus'
import Search from 'lucide-react-native/icons/search'
import { useLayoutEffect, useState } from 'react'
import { useCalendars, useMe } from '@/api/resources'
import { AnimatedItem } from '@/components/AnimatedItem'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { HeaderButtons } from '@/components/HeaderButtons'
import { IconButton } from '@/components/IconButton'
import { ResourceView } from '@/components/ResourceView'
import { Screen } from '@/components/Screen'
import { Skeleton } from '@/components/Skeleton'
import { CalendarCard } from '@/features/calendars/components/CalendarCard'
import { FirstUseHint } from '@/features/calendars/components/FirstUseHint'
import { InviteCard } from '@/features/calendars/components/InviteCard'
import { NewCalendarSheet } from '@/features/calendars/components/NewCalendarSheet'
import { useInvites } from '@/features/calendars/hooks/useInvites'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import { useOnlineGuard } from '@/hooks/useOnlineGuard'
import type { CalendarsScreenProps } from '@/navigation/types'

export const CalendarsScreen = ({ navigation }: CalendarsScreenProps<'Calendars'>) => {
  const calendars = useCalendars()
  const invites = useInvites()
  const me = useMe()
  const now = useCurrentTime()
  const guardOnline = useOnlineGuard()
  const [isCreating, setIsCreating] = useState(false)
  const hasCalendars = Boolean(calendars.data?.length)
  const refresh = () => Promise.all([calendars.refresh(), invites.refresh(), me.refresh()])

  const startNewCalendar = guardOnline(() =>
    me.data?.canCreateCalendar === false
      ? navigation.navigate('Upgrade', { reason: 'calendars' })
      : setIsCreating(true),
  )

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <HeaderButtons>
          {hasCalendars && (
            <IconButton
              icon={Search}
              label="Search"
              onPress={() => navigation.navigate('Search')}
            />
          )}
          <IconButton icon={Plus} label="New calendar" onPress={startNewCalendar} />
        </HeaderButtons>
      ),
    })
  })

  return (
    <>
      <Screen title="Calendars" resource={{ refresh, updatedAt: calendars.updatedAt }}>
        {invites.data?.map(invite => (
          <AnimatedItem key={invite.id}>
            <InviteCard invite={invite} />
          </AnimatedItem>
        ))}
        {hasCalendars && me.data?.hasReceivedItem === false && (
          <AnimatedItem>
            <FirstUseHint inboundAddress={me.data.inboundAddress} />
          </AnimatedItem>
        )}
        <ResourceView resource={calendars} skeleton={<Skeleton rowCounts={[4, 4]} />}>
          {items =>
            items.map(calendar => (
              <AnimatedItem key={calendar.id}>
                <CalendarCard
                  calendar={calendar}
                  now={now}
                  onPress={() => navigation.navigate('CalendarDetail', { calendarId: calendar.id })}
                />
              </AnimatedItem>
            ))
          }
        </ResourceView>
        {calendars.data?.length === 0 && (
          <EmptyState
            icon={CalendarPlus}
            title="No calendars yet — create one"
            message="Then forward an email and its event lands here.">
            <Button label="New calendar" onPress={startNewCalendar} />
          </EmptyState>
        )}
      </Screen>
      <NewCalendarSheet isVisible={isCreating} onClose={() => setIsCreating(false)} />
    </>
  )
}
