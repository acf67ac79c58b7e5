import { useEffect, useEffectEvent } from 'react'
import { AppState } from 'react-native'

/** Calls `callback` on mount or when `isEnabled` turns true, and on each return to the foreground. */
export const useOnForeground = (callback: () => void, isEnabled = true) => {
  const handleForeground = useEffectEvent(callback)
  useEffect(() => {
    if (!isEnabled) {
      return
    }
    handleForeground()
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        handleForeground()
      }
    })
    return () => subscription.remove()
  }, [isEnabled])
}
