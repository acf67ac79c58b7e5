import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { type ConfirmOptions, useServices } from '@/services'

interface Options extends Partial<ConfirmOptions> {
  onDiscard?: () => void
}

/**
 * Asks before a screen with changes is left, by a button, a swipe or Android's back.
 * Returns a function that runs its callback, such as going back after a save, without asking.
 */
export const useDiscardGuard = (hasChanges: boolean, { onDiscard, ...texts }: Options = {}) => {
  const navigation = useNavigation()
  const { dialogs } = useServices()
  const isLeavingAllowed = useRef(false)

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isLeavingAllowed.current) {
      const isConfirmed = await dialogs.confirm({
        title: 'Discard changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
        ...texts,
      })
      if (!isConfirmed) {
        return
      }
      onDiscard?.()
    }
    navigation.dispatch(data.action)
  })

  return (navigateAway: () => void) => {
    isLeavingAllowed.current = true
    navigateAway()
  }
}
