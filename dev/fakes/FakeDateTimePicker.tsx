import { format, parse } from 'date-fns'
import { TextInput } from 'react-native'

import type { DateTimePickerProps } from '@/services'

const TEXT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' }

/** A text field: `fireEvent.changeText(field, '2027-01-23')`, or `'16:20'` for a time. */
export const FakeDateTimePicker = ({ mode, value, onChange, ...props }: DateTimePickerProps) => {
  const handleChangeText = (text: string) => {
    const date = mode === 'date' ? text : format(value, TEXT_FORMATS.date)
    const time = mode === 'time' ? text : format(value, TEXT_FORMATS.time)
    onChange(parse(`${date} ${time}`, `${TEXT_FORMATS.date} ${TEXT_FORMATS.time}`, value))
  }

  return (
    <TextInput
      accessibilityLabel={props.accessibilityLabel}
      accessibilityHint={props.isHighlighted ? 'Changed' : undefined}
      editable={!props.isDisabled}
      value={format(value, TEXT_FORMATS[mode])}
      onChangeText={handleChangeText}
    />
  )
}
