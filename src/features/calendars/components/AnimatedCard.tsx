import type { ReactNode } from 'react'
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated'

// Reanimated skips these when the system asks for reduced motion.
const ENTERING = FadeIn.duration(200)
const EXITING = FadeOut.duration(150)
const TRANSITION = LinearTransition.duration(200)

/** Fades a card in and out, and slides it when its neighbours come and go. */
export const AnimatedCard = ({ children }: { children: ReactNode }) => (
  <Animated.View entering={ENTERING} exiting={EXITING} layout={TRANSITION}>
    {children}
  </Animated.View>
)
