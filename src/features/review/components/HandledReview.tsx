import { useNavigation } from '@react-navigation/native'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleX from 'lucide-react-native/icons/circle-x'
import Hourglass from 'lucide-react-native/icons/hourglass'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useOnlineGuard } from '@/hooks/useOnlineGuard'
import type { ReviewDetail } from '@/types/api'
import { EventSummaryCard } from './EventSummaryCard'
import { ReviewLayout } from './ReviewLayout'

const NOTICES = {
  approved: {
    icon: CircleCheck,
    tone: 'success',
    title: 'Already approved.',
    message: 'There is nothing more to do.',
  },
  rejected: {
    icon: CircleX,
    tone: 'action',
    title: 'Already rejected.',
    message: 'Your calendars weren’t changed.',
  },
  expired: {
    icon: Hourglass,
    tone: 'warning',
    title: 'This item has expired.',
    message: 'It’s no longer waiting, and your calendars weren’t changed.',
  },
} as const

interface Props {
  review: ReviewDetail
  state: keyof typeof NOTICES
}

export const HandledReview = ({ review, state }: Props) => {
  const navigation = useNavigation()
  const guardOnline = useOnlineGuard()
  const { eventId, occurrenceDate, isCancellation } = review
  useAnnouncement(NOTICES[state].title)

  const addManually = guardOnline(() =>
    navigation.navigate('EventEditor', {
      calendarId: review.calendarId ?? undefined,
      initialFields: review.extracted,
    }),
  )
  return (
    <ReviewLayout
      review={review}
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <Banner {...NOTICES[state]} />
      <EventSummaryCard review={review} />
      {eventId && !isCancellation ? (
        <Button
          label="View event"
          variant="tinted"
          onPress={() =>
            navigation.navigate('EventDetail', {
              eventId,
              occurrenceDate: eventId === review.targetEventId ? occurrenceDate : null,
            })
          }
        />
      ) : null}
      {state === 'expired' && !isCancellation && (
        <Button label="Add manually" variant="tinted" onPress={addManually} />
      )}
    </ReviewLayout>
  )
}
