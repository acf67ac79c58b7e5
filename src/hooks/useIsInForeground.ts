import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

export const useIsInForeground = (): boolean => {
  const [isInForeground, setIsInForeground] = useState(AppState.currentState !== 'background')
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setIsInForeground(state === 'active'),
    )
    return () => subscription.remove()
  }, [])
  return isInForeground
}
