import { useState } from 'react'
import { Card } from '@/components/Card'
import { ChoiceSheet } from '@/components/ChoiceSheet'
import { ListRow } from '@/components/ListRow'
import { describeRestriction } from '@/features/calendars/utils/describeRestriction'
import type { Calendar } from '@/types/api'

interface Props {
  calendars: Calendar[]
  target: Calendar | undefined
  onSelect: (calendarId: string) => void
}

/** A calendar that accepts no events can be chosen, so that the screen can give its reason. */
export const ScanTargetRow = ({ calendars, target, onSelect }: Props) => {
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  return (
    <>
      <Card>
        <ListRow
          title="Add to"
          value={target?.name ?? 'Choose in Review'}
          valueDotColor={target?.color}
          onPress={calendars.length > 0 ? () => setIsSheetVisible(true) : undefined}
        />
      </Card>
      <ChoiceSheet
        isVisible={isSheetVisible}
        title="Add to"
        choices={calendars.map(calendar => ({
          value: calendar.id,
          label: calendar.name,
          detail: describeRestriction(calendar),
          dotColor: calendar.color,
        }))}
        selectedValue={target?.id}
        onSelect={onSelect}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  )
}
