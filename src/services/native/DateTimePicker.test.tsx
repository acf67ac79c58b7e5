import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { DateTimePicker } from './DateTimePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn() },
}))
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'))

const value = new Date('2027-01-23T16:20')
const pickerEvent = { nativeEvent: { timestamp: 0, utcOffset: 0 } }

const pickValue = (picked: Date) => {
  const picker = screen.getByLabelText('Start')
  if (Platform.OS === 'ios') {
    fireEvent(picker, 'valueChange', pickerEvent, picked)
  } else {
    fireEvent.press(picker)
    jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onValueChange?.(pickerEvent, picked)
  }
}

test.each([
  ['date', '2027-02-05T16:20'],
  ['time', '2027-01-23T09:00'],
] as const)('the %s picker changes only its own part', (mode, expected) => {
  const onChange = jest.fn()
  render(
    <DateTimePicker mode={mode} value={value} onChange={onChange} accessibilityLabel="Start" />,
  )

  pickValue(new Date('2027-02-05T09:00'))

  expect(onChange).toHaveBeenCalledWith(new Date(expected))
})

test('a highlighted value is announced as changed', () => {
  render(
    <DateTimePicker
      mode="time"
      value={value}
      onChange={jest.fn()}
      accessibilityLabel="Start"
      isHighlighted
    />,
  )

  expect(screen.getByLabelText('Start')).toHaveProp('accessibilityHint', 'Changed')
})
