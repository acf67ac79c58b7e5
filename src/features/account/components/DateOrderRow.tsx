import { ChoiceSheet } from '@/components/ChoiceSheet'
import { ListRow } from '@/components/ListRow'
import { Footnote } from '@/components/Section'
import type { Me } from '@/types/api'
import { usePreferenceSheet } from '../hooks/usePreferenceSheet'

type DateOrder = Me['dateOrder']

// The server derives the order from the account's locale, so each choice names one that has it.
const DATE_ORDERS = {
  day_first: {
    value: 'day_first',
    label: 'Day first',
    detail: '03/04 is 3 April',
    locale: 'en-GB',
  },
  month_first: {
    value: 'month_first',
    label: 'Month first',
    detail: '03/04 is March 4',
    locale: 'en-US',
  },
} as const

export const DateOrderRow = ({ dateOrder }: { dateOrder: DateOrder }) => {
  const { rowProps, sheetProps, saveChanges } = usePreferenceSheet()

  const selectOrder = (selectedOrder: DateOrder) => {
    if (selectedOrder !== dateOrder) {
      saveChanges({ locale: DATE_ORDERS[selectedOrder].locale })
    }
  }

  return (
    <>
      <ListRow {...rowProps} title="Date order" value={DATE_ORDERS[dateOrder].label} />
      <ChoiceSheet
        {...sheetProps}
        title="Date order"
        choices={Object.values(DATE_ORDERS)}
        selectedValue={dateOrder}
        onSelect={selectOrder}>
        <Footnote>How dates written as numbers are read in your emails and letters.</Footnote>
      </ChoiceSheet>
    </>
  )
}
