import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { useServices } from '@/services'

/**
 * Asks before a screen with changes is left, by a button, a swipe or Android's back.
 * Returns a function that runs its callback, such as going back after a save, without asking.
 */
export const useDiscardGuard = (hasChanges: boolean) => {
  const navigation = useNavigation()
  const { dialogs } = useServices()
  const isLeavingAllowed = useRef(false)

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await dialogs.confirm({
        title: 'Discard changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }))
    if (shouldLeave) {
      navigation.dispatch(data.action)
    }
  })

  return (navigateAway: () => void) => {
    isLeavingAllowed.current = true
    navigateAway()
  }
}
