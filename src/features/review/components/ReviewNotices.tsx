import { useNavigation } from '@react-navigation/native'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import CirclePause from 'lucide-react-native/icons/circle-pause'
import Hourglass from 'lucide-react-native/icons/hourglass'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { AppText } from '@/components/AppText'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { useDateFormat } from '@/hooks/useDateFormat'
import type { Calendar, CalendarEvent, ReviewDetail } from '@/types/api'
import { useCalendarName } from '../hooks/useReviewDecisions'
import type { ReviewForm } from '../hooks/useReviewForm'
import { describeExpiry } from '../utils/describeReview'

const describeTarget = (event: CalendarEvent) => {
  if (event.occurrenceDate) {
    return 'one date of a series'
  }
  return event.rrule ? 'a whole series' : 'an event'
}

interface TargetProps {
  event: CalendarEvent
  isCancellation: boolean
}

const TargetBanner = ({ event, isCancellation }: TargetProps) => {
  const tone = isCancellation ? 'danger' : 'action'
  const calendarName = useCalendarName()(event.calendarId)
  return (
    <Banner
      tone={tone}
      icon={isCancellation ? CalendarX : RefreshCw}
      message={
        <>
          This {isCancellation ? 'cancels' : 'changes'} {describeTarget(event)} already in{' '}
          <AppText variant="subheadStrong" color={tone}>
            {calendarName}
          </AppText>
          .{isCancellation && ' Approving removes it.'}
        </>
      }
    />
  )
}

const ReadOnlyBanner = ({ calendar }: { calendar: Calendar }) => {
  const navigation = useNavigation()
  return (
    <Banner
      tone="warning"
      icon={CirclePause}
      title={`${calendar.name} can’t be changed.`}
      message={calendar.holdReason ?? calendar.readOnlyReason}>
      {calendar.role === 'owner' && (
        <Button
          label="Upgrade"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('Upgrade', { reason: 'hold' })}
        />
      )}
    </Banner>
  )
}

interface Props {
  review: ReviewDetail
  reviewForm: ReviewForm
  /** The chosen calendar, if it accepts no changes. */
  readOnlyCalendar: Calendar | undefined
}

/** What the user should know before deciding. */
export const ReviewNotices = ({ review, reviewForm, readOnlyCalendar }: Props) => {
  const { form, current } = reviewForm
  const { formatTime } = useDateFormat()
  const expiry = describeExpiry(review)
  // These reasons are settled, or repeat the banner about the target event.
  const hiddenCodes = [
    form.calendarId && 'no_calendar',
    review.current && 'moved',
    review.current && 'cancelled',
  ]
  const reasons = review.reasons.filter(({ code }) => !hiddenCodes.includes(code))
  // The server compared the proposed time, so its answer says nothing about an edited one.
  const overlaps = ('start' in form.changes ? [] : review.overlappingEvents).map(
    ({ title, start, end }) =>
      `${title} (${formatTime(new Date(start))} – ${formatTime(new Date(end))})`,
  )

  return (
    <>
      {readOnlyCalendar && <ReadOnlyBanner calendar={readOnlyCalendar} />}
      {current && <TargetBanner event={current} isCancellation={review.isCancellation} />}
      {reasons.length > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={reasons
            .map(({ message }) => (reasons.length > 1 ? `• ${message}` : message))
            .join('\n')}
        />
      )}
      {overlaps.length > 0 && (
        <Banner icon={CalendarClock} message={`Overlaps with ${overlaps.join(', ')}.`} />
      )}
      {expiry && <Banner tone="warning" icon={Hourglass} message={`${expiry}.`} />}
    </>
  )
}
