import { useEffect, useEffectEvent } from 'react'
import { AppState } from 'react-native'

/** Calls `callback` on mount, and each time the app returns to the foreground. */
export const useOnForeground = (callback: () => void) => {
  const handleForeground = useEffectEvent(callback)
  useEffect(() => {
    handleForeground()
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        handleForeground()
      }
    })
    return () => subscription.remove()
  }, [])
}
