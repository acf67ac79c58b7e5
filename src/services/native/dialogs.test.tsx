import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { ActionSheetIOS, Alert, Platform } from 'react-native'

import { ActionMenuHost } from './ActionMenuHost'
import { dialogs } from './dialogs'

const alert = jest.spyOn(Alert, 'alert').mockImplementation()
const showActionSheet = jest
  .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
  .mockImplementation()

describe('confirm', () => {
  test.each([
    ['Delete', true],
    ['Cancel', false],
  ])('pressing %s gives %s', async (label, expected) => {
    const result = dialogs.confirm({ title: 'Delete event?', confirmLabel: 'Delete' })

    alert.mock.lastCall?.[2]?.find(button => button.text === label)?.onPress?.()

    expect(await result).toBe(expected)
  })

  test("Android's back gesture gives false", async () => {
    const result = dialogs.confirm({ title: 'Delete event?', confirmLabel: 'Delete' })

    alert.mock.lastCall?.[3]?.onDismiss?.()

    expect(await result).toBe(false)
  })
})

describe('showMenu', () => {
  const actions = [
    { key: 'rename', label: 'Rename' },
    { key: 'delete', label: 'Delete', isDestructive: true },
  ]

  const pressMenuButton = (label: string) => {
    if (Platform.OS === 'ios') {
      const [{ options }, onSelect] = showActionSheet.mock.lastCall!
      onSelect(options.indexOf(label))
    } else {
      fireEvent.press(screen.getByRole('button', { name: label }))
      // One timer ends the sheet's animation, and the next one its removal.
      act(() => jest.runOnlyPendingTimers())
      act(() => jest.runOnlyPendingTimers())
    }
  }

  beforeEach(() => jest.useFakeTimers())
  afterEach(() => jest.useRealTimers())

  test.each([
    ['Delete', 'delete'],
    [Platform.OS === 'ios' ? 'Cancel' : 'Close', null],
  ])('pressing %s gives %s', async (label, expected) => {
    const result = dialogs.showMenu({ title: 'Family', actions })
    render(<ActionMenuHost />)

    pressMenuButton(label)

    expect(await result).toBe(expected)
  })
})
