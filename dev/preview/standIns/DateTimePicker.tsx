import './DateTimePicker.css'

import { type MouseEvent, useState } from 'react'
import { createPortal } from 'react-dom'

import type { DateTimePickerProps } from '@/services'
import { formatPickerValue } from '@/services/formatPickerValue'

import { device } from './device'
import { MonthGrid } from './MonthGrid'
import { TimeWheels } from './TimeWheels'

const POPOVER_HEIGHTS = { date: 350, time: 220 }
const POPOVER_GAP = 8

/** Stands in for the compact style of iOS: a pill that opens a popover. */
export const DateTimePicker = (props: DateTimePickerProps) => {
  const { mode, value, accessibilityLabel } = props
  const [popoverTop, setPopoverTop] = useState<number | null>(null)

  const openPopover = (event: MouseEvent) => {
    const pill = event.currentTarget.getBoundingClientRect()
    const height = POPOVER_HEIGHTS[mode] + POPOVER_GAP
    const fitsBelow = pill.bottom + height < window.innerHeight
    setPopoverTop(fitsBelow ? pill.bottom + POPOVER_GAP : Math.max(pill.top - height, POPOVER_GAP))
  }

  return (
    // React bubbles a portal's events to its parent, which may be a pressable row.
    <span className="picker" onClick={event => event.stopPropagation()}>
      <button
        className="picker-pill"
        aria-label={accessibilityLabel}
        aria-expanded={popoverTop !== null}
        data-highlighted={props.isHighlighted}
        disabled={props.isDisabled}
        onClick={openPopover}>
        {formatPickerValue(value, mode, device)}
      </button>
      {popoverTop !== null &&
        createPortal(
          <div className="picker-layer">
            <button
              className="backdrop"
              aria-label="Close picker"
              onClick={() => setPopoverTop(null)}
            />
            <div
              className="picker-popover"
              role="dialog"
              aria-label={accessibilityLabel}
              style={{ top: popoverTop, height: POPOVER_HEIGHTS[mode] }}>
              {mode === 'date' ? <MonthGrid {...props} /> : <TimeWheels {...props} />}
            </div>
          </div>,
          document.body,
        )}
    </span>
  )
}
