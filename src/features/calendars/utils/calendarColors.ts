import type { Calendar } from '@/types/api'

export const CALENDAR_COLORS = [
  { name: 'Blue', value: '#00ADF5' },
  { name: 'Orange', value: '#FF9F0A' },
  { name: 'Purple', value: '#8E7CF0' },
  { name: 'Teal', value: '#2FB8A3' },
  { name: 'Pink', value: '#F25C9B' },
  { name: 'Green', value: '#5DB53C' },
] as const

/** The first colour that none of `calendars` has, so that a new one is easy to tell apart. */
export const suggestColor = (calendars: Calendar[] = []): string => {
  const usedColors = calendars.map(calendar => calendar.color.toUpperCase())
  const unusedColor = CALENDAR_COLORS.find(({ value }) => !usedColors.includes(value))
  return (unusedColor ?? CALENDAR_COLORS[0]).value
}
