import type { ReactNode } from 'react'
import { Card } from './Card'
import { ChoiceRow, type ChoiceRowProps } from './ChoiceRow'
import { Sheet } from './Sheet'

export interface Choice<Value> extends ChoiceRowProps {
  value: Value
}

interface Props<Value> {
  isVisible: boolean
  title: string
  choices: Choice<Value>[]
  selectedValue: Value | undefined
  /** `onClose` follows each selection. */
  onSelect: (value: Value) => void
  onClose: () => void
  onClosed?: () => void
  /** Shown below the choices. */
  children?: ReactNode
}

export const ChoiceSheet = <Value extends string | number | null>({
  choices,
  selectedValue,
  onSelect,
  children,
  ...sheetProps
}: Props<Value>) => (
  <Sheet {...sheetProps}>
    <Card>
      {choices.map(({ value, ...rowProps }) => (
        <ChoiceRow
          key={String(value)}
          {...rowProps}
          isSelected={value === selectedValue}
          onPress={() => {
            onSelect(value)
            sheetProps.onClose()
          }}
        />
      ))}
    </Card>
    {children}
  </Sheet>
)
