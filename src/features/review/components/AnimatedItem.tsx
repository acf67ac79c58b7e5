import type { ReactNode } from 'react'
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated'

const DURATION_MS = 200

// Reanimated skips all three when the system asks for reduced motion.
const entering = FadeIn.duration(DURATION_MS)
const exiting = FadeOut.duration(DURATION_MS)
const layout = LinearTransition.duration(DURATION_MS)

/** A part of a list that fades in and out, and slides when its neighbours do. */
export const AnimatedItem = ({ children }: { children: ReactNode }) => (
  <Animated.View entering={entering} exiting={exiting} layout={layout}>
    {children}
  </Animated.View>
)
