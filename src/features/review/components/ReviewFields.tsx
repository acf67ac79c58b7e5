import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Section } from '@/components/Section'
import { CalendarGroup } from '@/features/events/components/form/CalendarGroup'
import { NotesGroup } from '@/features/events/components/form/NotesGroup'
import { RepeatGroup } from '@/features/events/components/form/RepeatGroup'
import { TimeGroup } from '@/features/events/components/form/TimeGroup'
import { TitleGroup } from '@/features/events/components/form/TitleGroup'
import type { ReviewDetail } from '@/types/api'
import type { ReviewForm } from '../hooks/useReviewForm'

const EVIDENCE_BARS = { title: true, time: true, location: true }

interface Props {
  review: ReviewDetail
  reviewForm: ReviewForm
}

export const ReviewFields = ({ review, reviewForm }: Props) => {
  const { form, current, isAddedAsNew, toggleAddedAsNew } = reviewForm
  const groupProps = { form, previous: current }
  return (
    <>
      <TitleGroup {...groupProps} evidence={EVIDENCE_BARS} />
      <TimeGroup {...groupProps} evidence={EVIDENCE_BARS} />
      <CalendarGroup form={form} calendarLabel="Add to" isCalendarFixed={current !== null} />
      {!current?.occurrenceDate && <RepeatGroup {...groupProps} />}
      <NotesGroup {...groupProps} />
      {review.current && (
        <Section
          footnote={
            isAddedAsNew
              ? `“${review.current.title}” stays as it is.`
              : `Not the same event? Add this one and leave “${review.current.title}” as it is.`
          }>
          <Card>
            <ListRow
              title={isAddedAsNew ? 'Update the existing event' : 'Add as new event'}
              color="action"
              onPress={toggleAddedAsNew}
            />
          </Card>
        </Section>
      )}
    </>
  )
}
