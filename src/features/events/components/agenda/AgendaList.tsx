import type { ReactNode } from 'react'
import { type ListRenderItemInfo, StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'
import { useCalendars } from '@/api/resources'
import { useResourceCache } from '@/api/useResourceCache'
import { ITEM_ENTERING, ITEM_TRANSITION } from '@/components/AnimatedItem'
import { SectionHeader } from '@/components/Section'
import { TextButton } from '@/components/TextButton'
import { useScrollProps } from '@/components/useScrollProps'
import { useDateFormat } from '@/hooks/useDateFormat'
import { spacing } from '@/theme'
import { getRelativeDayName } from '@/utils/dateFormat'
import { parseApiDate } from '@/utils/eventDates'
import type { Agenda } from '../../hooks/useAgenda'
import type { AgendaRow } from '../../utils/agendaRows'
import { hasEnded } from '../../utils/eventDays'
import { PastEdge, UpcomingEdge } from './AgendaEdges'
import { AgendaNote } from './AgendaNote'
import { EventRow } from './EventRow'

const RangeButton = ({ agenda }: { agenda: Agenda }) => {
  if (agenda.isDateSelected) {
    const showToday = () => agenda.selectDate(agenda.today)
    return <TextButton label="Back to today" variant="captionStrong" onPress={showToday} />
  }
  const label = agenda.isPastShown ? 'Hide past' : 'Show past'
  return <TextButton label={label} variant="captionStrong" onPress={agenda.togglePast} />
}

interface Props {
  agenda: Agenda
  /** The screen's large title, which `header` shows. */
  title?: string
  header: ReactNode
  emptyState: ReactNode
  showsCalendarNames?: boolean
}

/** A virtualized list of events by day, which loads its next page as the user nears the end. */
export const AgendaList = ({ agenda, title, header, emptyState, showsCalendarNames }: Props) => {
  const { formatDay } = useDateFormat()
  const calendars = useCalendars().data
  const { invalidate } = useResourceCache()
  const scrollProps = useScrollProps({
    title,
    onRefresh: () => invalidate(['events', 'calendars']),
  })
  const { rows, pages, isPastShown, hasNoUpcomingMatches, hasNoMatches } = agenda
  // The button shares the first day's header, unless something else comes first.
  const hasOwnRangeHeader = !hasNoUpcomingMatches && (isPastShown || rows.length === 0)
  const rangeButton = <RangeButton agenda={agenda} />

  const describeDate = (date: string) => {
    const day = parseApiDate(date)
    return [getRelativeDayName(day), formatDay(day)].filter(Boolean).join(' · ')
  }

  const renderRowContent = (row: AgendaRow, index: number) => {
    if (row.kind === 'header') {
      const action = index === 0 && !isPastShown && rangeButton
      return (
        <View style={styles.dayHeader}>
          <SectionHeader title={describeDate(row.date)} action={action} />
        </View>
      )
    }
    if (row.kind === 'emptyDay') {
      return <AgendaNote text="No events on this day" />
    }
    const { event, date } = row.eventDay
    const calendar = calendars?.find(({ id }) => id === event.calendarId)
    return (
      <EventRow
        eventDay={row.eventDay}
        calendarColor={calendar?.color}
        calendarName={showsCalendarNames ? calendar?.name : undefined}
        isPast={date < agenda.today || hasEnded(event, agenda.now)}
        isFirst={row.isFirst}
        isLast={row.isLast}
      />
    )
  }

  const renderRow = ({ item, index }: ListRenderItemInfo<AgendaRow>) => (
    <Animated.View entering={ITEM_ENTERING}>{renderRowContent(item, index)}</Animated.View>
  )

  const rangeTitle = agenda.isDateSelected ? describeDate(agenda.firstDate) : 'Upcoming'

  return (
    <Animated.FlatList
      {...scrollProps}
      data={rows}
      renderItem={renderRow}
      initialNumToRender={16}
      windowSize={9}
      onEndReached={pages.loadMore}
      keyboardDismissMode="on-drag"
      // On Android, clipping detaches rows that a layout animation is still moving.
      removeClippedSubviews={false}
      itemLayoutAnimation={ITEM_TRANSITION}
      skipEnteringExitingAnimations
      ListHeaderComponent={
        <View>
          <View style={styles.header}>{header}</View>
          {hasOwnRangeHeader && (
            <View style={styles.dayHeader}>
              <SectionHeader title={isPastShown ? 'Past' : rangeTitle} action={rangeButton} />
            </View>
          )}
          {isPastShown && !hasNoMatches && <PastEdge pastPages={agenda.pastPages} />}
        </View>
      }
      ListFooterComponent={<UpcomingEdge agenda={agenda} emptyState={emptyState} />}
      ListFooterComponentStyle={[styles.footer, (rows.length > 0 || isPastShown) && styles.spaced]}
    />
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap },
  // Keeps the whole 44 pt target of the header's button inside its list cell.
  dayHeader: { paddingTop: spacing.sm, paddingBottom: 2 },
  footer: { flexGrow: 1 },
  spaced: { paddingTop: spacing.md },
})
