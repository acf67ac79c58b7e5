import { addMonths, addWeeks, format } from 'date-fns'
import { createContext, type ReactNode, useContext, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Calendar as MonthView, type DateData } from 'react-native-calendars'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, { FadeIn } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import type { Agenda } from '@/features/events/hooks/useAgenda'
import { useDateFormat } from '@/hooks/useDateFormat'
import { useServices } from '@/services'
import { spacing } from '@/theme'
import type { Calendar } from '@/types/api'
import { formatApiDate, parseApiDate } from '@/utils/eventDates'
import { listWeekDays } from '@/utils/listWeekDays'
import { useEventCounts } from '../../hooks/useEventCounts'
import { DayCell } from './DayCell'
import { GridHeader } from './GridHeader'

/** On a shorter screen, a whole month would leave no room for the agenda. */
const MIN_EXPANDED_WINDOW_HEIGHT = 700
const PAGING_SWIPE_DISTANCE = 40
const PAGE_ENTERING = FadeIn.duration(180)
const MONTH_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 }

// The library memoizes its days and passes them only its own props.
const RenderDayContext = createContext<(date: string) => ReactNode>(() => null)
const MonthDay = ({ date }: { date?: DateData }) => {
  const renderDay = useContext(RenderDayContext)
  return date ? renderDay(date.dateString) : null
}
const NoHeader = () => null

interface Props {
  calendar: Calendar
  agenda: Agenda
}

/** A month, or one week of it, with a dot for each event. Pressing a day starts the agenda there. */
export const MonthGrid = ({ calendar, agenda }: Props) => {
  const { device } = useServices()
  const { formatMonthAndYear, formatWeekdayInitial } = useDateFormat()
  const isTallWindow = useWindowDimensions().height >= MIN_EXPANDED_WINDOW_HEIGHT
  const [isExpanded, setIsExpanded] = useState(isTallWindow && calendar.canEdit)
  // Paging moves the grid away from the agenda's first day, until that day changes.
  const [paging, setPaging] = useState<{ fromDate: string; day: Date } | null>(null)
  if (paging && paging.fromDate !== agenda.firstDate) {
    setPaging(null)
  }
  const visibleDay = paging?.day ?? parseApiDate(agenda.firstDate)
  const weekDays = listWeekDays(visibleDay, device.getFirstWeekday())
  const eventCounts = useEventCounts(calendar.id, visibleDay, agenda.events)

  const turnPage = (offset: number) => {
    const day = (isExpanded ? addMonths : addWeeks)(visibleDay, offset)
    setPaging({ fromDate: agenda.firstDate, day })
  }
  const swipeGesture = usePanGesture({
    activeOffsetX: [-spacing.md, spacing.md],
    failOffsetY: [-spacing.sm, spacing.sm],
    onDeactivate: ({ translationX }) => {
      if (Math.abs(translationX) > PAGING_SWIPE_DISTANCE) {
        scheduleOnRN(turnPage, -Math.sign(translationX))
      }
    },
  })

  const renderDay = (date: string) => (
    <DayCell
      date={date}
      eventCount={eventCounts.get(date) ?? 0}
      dotColor={calendar.color}
      isSelected={date === agenda.firstDate}
      isToday={date === agenda.today}
      onSelect={agenda.selectDate}
    />
  )
  const renderWeek = (renderCell: (day: Date) => ReactNode) => (
    <View style={styles.week}>
      {weekDays.map(day => (
        <View key={day.getDay()} style={styles.cell}>
          {renderCell(day)}
        </View>
      ))}
    </View>
  )
  const pageKey = isExpanded ? format(visibleDay, 'yyyy-MM') : String(weekDays[0])

  return (
    <Card>
      <View style={styles.content}>
        <GridHeader
          title={formatMonthAndYear(visibleDay)}
          isExpanded={isExpanded}
          onToggle={() => setIsExpanded(!isExpanded)}
          onPage={turnPage}
        />
        <View aria-hidden style={styles.weekdays}>
          {renderWeek(day => (
            <AppText variant="captionStrong" color="textSecondary" align="center">
              {formatWeekdayInitial(day)}
            </AppText>
          ))}
        </View>
        <GestureDetector gesture={swipeGesture} touchAction="pan-y">
          <View collapsable={false}>
            <Animated.View key={pageKey} entering={PAGE_ENTERING}>
              {isExpanded ? (
                <RenderDayContext value={renderDay}>
                  <MonthView
                    current={formatApiDate(visibleDay)}
                    firstDay={device.getFirstWeekday()}
                    hideExtraDays
                    customHeader={NoHeader}
                    dayComponent={MonthDay}
                    theme={MONTH_THEME}
                    style={styles.month}
                  />
                </RenderDayContext>
              ) : (
                renderWeek(day => renderDay(formatApiDate(day)))
              )}
            </Animated.View>
          </View>
        </GestureDetector>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  weekdays: { paddingBottom: spacing.xs },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
  month: { paddingLeft: 0, paddingRight: 0 },
})
