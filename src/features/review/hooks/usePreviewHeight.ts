import { useWindowDimensions } from 'react-native'

const WINDOW_HEIGHT_FRACTION = 0.31
const MIN_HEIGHT = 190

/** The height of a page's picture above other content: about a third of the window. */
export const usePreviewHeight = () =>
  Math.max(Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION), MIN_HEIGHT)
