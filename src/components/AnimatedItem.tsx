import type { ReactNode } from 'react'
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated'

const DURATION_MS = 200

// Reanimated skips all three when the system asks for reduced motion.
export const ITEM_ENTERING = FadeIn.duration(DURATION_MS)
const ITEM_EXITING = FadeOut.duration(DURATION_MS)
export const ITEM_TRANSITION = LinearTransition.duration(DURATION_MS)

/** A part of a list that fades in and out, and slides when its neighbours do. */
export const AnimatedItem = ({ children }: { children: ReactNode }) => (
  <Animated.View entering={ITEM_ENTERING} exiting={ITEM_EXITING} layout={ITEM_TRANSITION}>
    {children}
  </Animated.View>
)
