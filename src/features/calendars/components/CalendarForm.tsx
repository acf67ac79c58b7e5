import { useState } from 'react'
import type { Action } from '@/api/useAction'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ColorDot } from '@/components/ColorMark'
import { TextField } from '@/components/TextField'
import type { Schemas } from '@/types/api'
import { ColorPicker } from './ColorPicker'

export type CalendarValues = Schemas['NewCalendar']

interface Props {
  initialValues: CalendarValues
  submitLabel: string
  save: Action<CalendarValues>
}

export const CalendarForm = ({ initialValues, submitLabel, save }: Props) => {
  const [name, setName] = useState(initialValues.name)
  const [color, setColor] = useState(initialValues.color)
  const [isNameMissing, setIsNameMissing] = useState(false)

  const changeName = (text: string) => {
    setName(text)
    setIsNameMissing(false)
    save.clearError()
  }

  const submit = () => {
    if (name.trim()) {
      save.run({ name: name.trim(), color })
    } else {
      setIsNameMissing(true)
    }
  }

  return (
    <>
      <Card>
        <TextField
          label="Name"
          placeholder="Name, such as Family"
          leading={<ColorDot color={color} />}
          value={name}
          onChangeText={changeName}
          error={isNameMissing ? 'Enter a name' : save.errorMessage}
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
        <ColorPicker color={color} onChange={setColor} />
      </Card>
      <Button label={submitLabel} onPress={submit} isPending={save.isPending} />
    </>
  )
}
