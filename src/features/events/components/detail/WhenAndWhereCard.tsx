import { differenceInCalendarDays } from 'date-fns'
import Clock from 'lucide-react-native/icons/clock'
import MapPin from 'lucide-react-native/icons/map-pin'
import Repeat from 'lucide-react-native/icons/repeat'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { useDateFormat } from '@/hooks/useDateFormat'
import { useServices } from '@/services'
import { useShowToast } from '@/store/AppContext'
import type { CalendarEvent } from '@/types/api'
import type { DateFormat } from '@/utils/dateFormat'
import { getLastDay, isSingleDay, parseApiDate } from '@/utils/eventDates'
import { formatCount } from '@/utils/formatCount'
import { describePattern, describeRepeatEnd } from '../../utils/repeatRules'
import { describeRuleZone } from '../../utils/ruleZone'

const describeWhen = (event: CalendarEvent, dateFormat: DateFormat) => {
  const { formatDay, formatLongDay, formatTime, formatEventTime } = dateFormat
  const start = parseApiDate(event.start)
  const end = parseApiDate(event.end)
  if (isSingleDay(event)) {
    const times = new Set([formatTime(start), formatTime(end)])
    return {
      title: formatLongDay(start),
      subtitle: event.allDay ? 'All day' : [...times].join(' – '),
    }
  }
  if (event.allDay) {
    const dayCount = differenceInCalendarDays(getLastDay(event), start) + 1
    return { title: formatEventTime(event), subtitle: `All day · ${formatCount(dayCount, 'day')}` }
  }
  return {
    title: `${formatDay(start)}, ${formatTime(start)}`,
    subtitle: `Until ${formatDay(end)}, ${formatTime(end)}`,
  }
}

export const WhenAndWhereCard = ({ event }: { event: CalendarEvent }) => {
  const dateFormat = useDateFormat()
  const { links } = useServices()
  const showToast = useShowToast()
  const { location, rrule } = event
  const zoneName = rrule && describeRuleZone({ ...event, start: parseApiDate(event.start) })

  const openMap = (query: string) =>
    links.openMap(query).catch(() => showToast({ message: 'No maps app found', isError: true }))

  return (
    <Card>
      <ListRow icon={Clock} {...describeWhen(event, dateFormat)} />
      {rrule ? (
        <ListRow
          icon={Repeat}
          title={[describePattern(rrule), zoneName].filter(Boolean).join(' · ')}
          subtitle={describeRepeatEnd(rrule, dateFormat) ?? 'No end date'}
        />
      ) : null}
      {location ? (
        <ListRow
          icon={MapPin}
          title={location}
          subtitle="Open in Maps"
          onPress={() => openMap(location)}
        />
      ) : null}
    </Card>
  )
}
