import { act, renderHook } from '@testing-library/react-native'
import { DeviceEventEmitter, Platform } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useKeyboardHeight } from './useKeyboardHeight'

const isIos = Platform.OS === 'ios'

const emitKeyboardEvent = (change: 'Show' | 'Hide') =>
  act(() =>
    DeviceEventEmitter.emit(`keyboard${isIos ? 'Will' : 'Did'}${change}`, {
      endCoordinates: { height: 300 },
    }),
  )

beforeEach(() => {
  jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 0, left: 0, right: 0, bottom: 24 })
})

test("an open keyboard's height reaches the window's bottom edge", () => {
  const { result } = renderHook(useKeyboardHeight)

  emitKeyboardEvent('Show')

  expect(result.current).toBe(isIos ? 300 : 324)
})

test('a closed keyboard has no height', () => {
  const { result } = renderHook(useKeyboardHeight)
  emitKeyboardEvent('Show')

  emitKeyboardEvent('Hide')

  expect(result.current).toBe(0)
})
