import { useWindowDimensions } from 'react-native'

/** Above this font scale, two texts no longer fit side by side on a phone. */
const MAX_ROW_FONT_SCALE = 1.3

export const useIsLargeText = () => useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE
