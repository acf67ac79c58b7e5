import { useEffect, useState } from 'react'
import { Keyboard, type KeyboardEvent, Platform } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

// Android reports the keyboard only once it has moved.
const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow'
const HIDE_EVENT = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide'

/** How much of the window's bottom the keyboard covers, in points. */
export const useKeyboardHeight = (): number => {
  const { bottom } = useSafeAreaInsets()
  const [height, setHeight] = useState(0)

  useEffect(() => {
    const animateTo = (newHeight: number, event: KeyboardEvent) => {
      Keyboard.scheduleLayoutAnimation(event)
      setHeight(newHeight)
    }
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, event => animateTo(event.endCoordinates.height, event)),
      Keyboard.addListener(HIDE_EVENT, event => animateTo(0, event)),
    ]
    return () => subscriptions.forEach(subscription => subscription.remove())
  }, [])

  // Android's height leaves out the navigation bar below the keyboard.
  return height > 0 && Platform.OS === 'android' ? height + bottom : height
}
