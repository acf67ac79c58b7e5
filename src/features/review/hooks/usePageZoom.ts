import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler'
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { clampOffset, getFitScale, type PageTransform, type Size } from '../utils/pageFocus'

/** Points per pixel of the page. Beyond this it shows no more detail. */
const MAX_SCALE = 2
const DOUBLE_TAP_ZOOM_FACTOR = 2.5

interface Options {
  page: Size
  viewport: Size
  initialTransform: PageTransform
  /** Inside a scroll view, one finger scrolls the screen and only two move the page. */
  isInline: boolean
}

/** Pinch, drag and double tap for a page that is laid out at its pixel size, centred. */
export const usePageZoom = ({ page, viewport, initialTransform, isInline }: Options) => {
  const fitScale = getFitScale(page, viewport)
  const maxScale = Math.max(MAX_SCALE, fitScale * DOUBLE_TAP_ZOOM_FACTOR)
  const transform = useSharedValue(initialTransform)

  const clampTransform = ({ scale, x, y }: PageTransform) => {
    'worklet'
    return {
      scale,
      x: clampOffset(x, page.width * scale, viewport.width),
      y: clampOffset(y, page.height * scale, viewport.height),
    }
  }

  /** The transform at `requestedScale` that keeps the viewport's point (focalX, focalY) still. */
  const getZoomedTransform = (requestedScale: number, focalX: number, focalY: number) => {
    'worklet'
    const current = transform.value
    const scale = clamp(requestedScale, fitScale, maxScale)
    const ratio = scale / current.scale
    const offsetX = focalX - viewport.width / 2
    const offsetY = focalY - viewport.height / 2
    return clampTransform({
      scale,
      x: offsetX + (current.x - offsetX) * ratio,
      y: offsetY + (current.y - offsetY) * ratio,
    })
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      transform.value = getZoomedTransform(transform.value.scale * scaleChange, focalX, focalY)
    },
  })
  const pan = usePanGesture({
    minPointers: isInline ? 2 : 1,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = transform.value
      transform.value = clampTransform({ scale, x: x + changeX, y: y + changeY })
    },
  })
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      const zoomedScale = fitScale * DOUBLE_TAP_ZOOM_FACTOR
      const isZoomed = transform.value.scale > (fitScale + zoomedScale) / 2
      transform.value = withTiming({
        ...getZoomedTransform(isZoomed ? fitScale : zoomedScale, x, y),
      })
    },
  })

  const pageStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.value
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })
  return { gesture: useSimultaneousGestures(pinch, pan, doubleTap), pageStyle }
}
