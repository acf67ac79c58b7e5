import { useEffect, useEffectEvent, useState } from 'react'
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated'

const TRANSITION_MS = 220

/** iOS refuses to present a dialog or a screen while it is still removing a modal. */
const MODAL_REMOVAL_MS = 80

/** Animates `progress` between 0 (closed) and 1 (open), and keeps the modal mounted meanwhile. */
export const useSheetTransition = (isVisible: boolean, onClosed?: () => void) => {
  const [phase, setPhase] = useState<'closed' | 'mounted' | 'removing'>('closed')
  const progress = useSharedValue(0)
  const notifyClosed = useEffectEvent(() => onClosed?.())

  if (isVisible && phase !== 'mounted') {
    setPhase('mounted')
  }

  useEffect(() => {
    if (phase === 'mounted') {
      const easing = Easing.out(Easing.cubic)
      progress.value = withTiming(isVisible ? 1 : 0, { duration: TRANSITION_MS, easing })
    }
    if (phase === 'mounted' && !isVisible) {
      const timer = setTimeout(() => setPhase('removing'), TRANSITION_MS)
      return () => clearTimeout(timer)
    }
    if (phase === 'removing') {
      const timer = setTimeout(() => {
        setPhase('closed')
        notifyClosed()
      }, MODAL_REMOVAL_MS)
      return () => clearTimeout(timer)
    }
  }, [isVisible, phase, progress])

  return { isMounted: phase === 'mounted', progress }
}
