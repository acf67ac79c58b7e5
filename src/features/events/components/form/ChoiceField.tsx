import { useState } from 'react'
import { Keyboard } from 'react-native'
import { type Choice, ChoiceSheet } from '@/components/ChoiceSheet'
import { ListRow } from '@/components/ListRow'

interface Props<Value> {
  label: string
  choices: Choice<Value>[]
  value: Value
  onChange: (value: Value) => void
  onClosed?: () => void
}

/** A row that shows the label of the chosen value, and opens the choices in a sheet. */
export const ChoiceField = <Value extends string | number | null>({
  label,
  choices,
  value,
  onChange,
  onClosed,
}: Props<Value>) => {
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const openSheet = () => {
    Keyboard.dismiss()
    setIsSheetVisible(true)
  }
  return (
    <>
      <ListRow
        title={label}
        value={choices.find(choice => choice.value === value)?.label}
        onPress={openSheet}
      />
      <ChoiceSheet
        isVisible={isSheetVisible}
        title={label}
        choices={choices}
        selectedValue={value}
        onSelect={selectedValue => selectedValue !== value && onChange(selectedValue)}
        onClose={() => setIsSheetVisible(false)}
        onClosed={onClosed}
      />
    </>
  )
}
