import { format, setHours, setMinutes } from 'date-fns'
import { useEffect, useRef } from 'react'

import type { DateTimePickerProps } from '@/services'

import { device } from './device'

const ROW_HEIGHT = 36

interface WheelProps {
  label: string
  options: Date[]
  pattern: string
  value: Date
  onChange: (value: Date) => void
}

const Wheel = ({ label, options, pattern, value, onChange }: WheelProps) => {
  const listRef = useRef<HTMLDivElement>(null)
  const labels = options.map(option => format(option, pattern))
  const selectedIndex = labels.indexOf(format(value, pattern))

  useEffect(() => {
    listRef.current?.scrollTo({ top: selectedIndex * ROW_HEIGHT })
  }, [selectedIndex])

  return (
    <div ref={listRef} className="wheel" role="listbox" aria-label={label}>
      {options.map((option, index) => (
        <button
          key={index}
          role="option"
          aria-selected={index === selectedIndex}
          style={{ height: ROW_HEIGHT }}
          onClick={() => onChange(option)}>
          {labels[index]}
        </button>
      ))}
    </div>
  )
}

const createOptions = (count: number, createOption: (index: number) => Date) =>
  Array.from({ length: count }, (_, index) => createOption(index))

export const TimeWheels = ({ value, onChange }: DateTimePickerProps) => {
  const is24Hour = device.uses24HourClock()
  const hour = value.getHours()
  const firstHour = is24Hour || hour < 12 ? 0 : 12
  const hours = createOptions(is24Hour ? 24 : 12, index => setHours(value, firstHour + index))
  const minutes = createOptions(60, index => setMinutes(value, index))
  const periods = createOptions(2, index => setHours(value, (hour % 12) + index * 12))
  const selection = { value, onChange }

  return (
    <div className="wheels">
      <Wheel label="Hour" options={hours} pattern={is24Hour ? 'HH' : 'h'} {...selection} />
      <Wheel label="Minute" options={minutes} pattern="mm" {...selection} />
      {!is24Hour && <Wheel label="AM or PM" options={periods} pattern="a" {...selection} />}
    </div>
  )
}
