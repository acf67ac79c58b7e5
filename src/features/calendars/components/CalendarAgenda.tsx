import { useNavigation } from '@react-navigation/native'
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis'
import Plus from 'lucide-react-native/icons/plus'
import { useLayoutEffect, useState } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { HeaderButtons } from '@/components/HeaderButtons'
import { IconButton } from '@/components/IconButton'
import { LargeTitle } from '@/components/LargeTitle'
import { OfflineBanner } from '@/components/OfflineBanner'
import { ScreenFrame } from '@/components/ScreenFrame'
import { AgendaList } from '@/features/events/components/agenda/AgendaList'
import { useAgenda } from '@/features/events/hooks/useAgenda'
import { suggestStart } from '@/features/events/utils/createNewEventValues'
import { useOnlineGuard } from '@/hooks/useOnlineGuard'
import { MIN_TOUCH_SIZE } from '@/theme'
import type { Calendar } from '@/types/api'
import { parseApiDate } from '@/utils/eventDates'
import { useCalendarMenu } from '../hooks/useCalendarMenu'
import { MonthGrid } from './grid/MonthGrid'
import { HoldBanner } from './HoldBanner'
import { ReadOnlyBanner } from './ReadOnlyBanner'
import { RenameCalendarSheet } from './RenameCalendarSheet'

const NoUpcomingEvents = ({ onAddEvent }: { onAddEvent?: () => void }) => (
  <Card isPadded>
    <AppText variant="bodyStrong" align="center">
      No upcoming events
    </AppText>
    {onAddEvent && (
      <>
        <AppText variant="subhead" color="textSecondary" align="center">
          Forward an email, scan a letter or add one yourself.
        </AppText>
        <Button label="Add an event" variant="tinted" isCompact icon={Plus} onPress={onAddEvent} />
      </>
    )}
  </Card>
)

interface Props {
  calendar: Calendar
  /** When `calendar` was loaded, in milliseconds since the epoch. */
  updatedAt: number | undefined
}

export const CalendarAgenda = ({ calendar, updatedAt }: Props) => {
  const navigation = useNavigation()
  const guardOnline = useOnlineGuard()
  const agenda = useAgenda({ calendarId: calendar.id }, calendar.upcomingEvents)
  const [isRenaming, setIsRenaming] = useState(false)
  const menu = useCalendarMenu(calendar, () => setIsRenaming(true))

  const addEvent = guardOnline(() =>
    navigation.navigate('EventEditor', {
      calendarId: calendar.id,
      initialFields: { start: suggestStart(parseApiDate(agenda.firstDate)) },
    }),
  )

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <HeaderButtons>
          {calendar.canEdit && <IconButton icon={Plus} label="New event" onPress={addEvent} />}
          {menu.isPending ? (
            <ActivityIndicator aria-label="Saving" style={styles.spinner} />
          ) : (
            <IconButton icon={CircleEllipsis} label="Calendar options" onPress={menu.showMenu} />
          )}
        </HeaderButtons>
      ),
    })
    return () => navigation.setOptions({ headerRight: undefined })
  })

  const StatusBanner = calendar.role === 'owner' ? HoldBanner : ReadOnlyBanner
  return (
    <ScreenFrame>
      <AgendaList
        agenda={agenda}
        title={calendar.name}
        header={
          <>
            <LargeTitle title={calendar.name} barColor={calendar.color} />
            <OfflineBanner updatedAt={agenda.pages.updatedAt ?? updatedAt} />
            <StatusBanner calendar={calendar} />
            <MonthGrid calendar={calendar} agenda={agenda} />
          </>
        }
        emptyState={<NoUpcomingEvents onAddEvent={calendar.canEdit ? addEvent : undefined} />}
      />
      <RenameCalendarSheet
        calendar={calendar}
        isVisible={isRenaming}
        onClose={() => setIsRenaming(false)}
      />
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_SIZE },
})
