import { useIsFocused } from '@react-navigation/native'
import Flashlight from 'lucide-react-native/icons/flashlight'
import FlashlightOff from 'lucide-react-native/icons/flashlight-off'
import { useRef, useState } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { OverlayButton } from '@/components/OverlayButton'
import { TextButton } from '@/components/TextButton'
import { Touchable } from '@/components/Touchable'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useIsInForeground } from '@/hooks/useIsInForeground'
import { type LocalFile, useServices, type ViewfinderHandle } from '@/services'
import { DISABLED_OPACITY, mediaColors } from '@/theme'
import { CameraFrame } from './CameraFrame'
import { FramingGuide } from './FramingGuide'

const SHUTTER_SIZE = 72

interface Props {
  /** The index of the page being taken. */
  pageIndex: number
  /** The number of pages taken so far. */
  pageCount: number
  isTorchOn: boolean
  onTorchChange: (isTorchOn: boolean) => void
  onCapture: (file: LocalFile) => Promise<void>
  onShowPages: () => void
  onClose: () => void
}

export const LiveCamera = (props: Props) => {
  const { pageIndex, pageCount, isTorchOn, onTorchChange, onCapture, onShowPages, onClose } = props
  const { camera, haptics } = useServices()
  const viewfinder = useRef<ViewfinderHandle>(null)
  const isFocused = useIsFocused()
  const isInForeground = useIsInForeground()
  const [capabilities, setCapabilities] = useState<{ hasTorch: boolean } | null>(null)
  const [isCapturing, setIsCapturing] = useState(false)
  const [errorMessage, setErrorMessage] = useState<string | null>(null)
  useAnnouncement(errorMessage)

  const takePhoto = async () => {
    setIsCapturing(true)
    setErrorMessage(null)
    haptics.trigger('impact')
    try {
      const file = await viewfinder.current?.capture()
      if (file) {
        await onCapture(file)
      }
    } catch {
      setErrorMessage('That photo couldn’t be saved. Try again.')
    } finally {
      setIsCapturing(false)
    }
  }

  const torchButton = capabilities?.hasTorch && (
    <OverlayButton
      icon={isTorchOn ? Flashlight : FlashlightOff}
      label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
      isOn={isTorchOn}
      onPress={() => onTorchChange(!isTorchOn)}
    />
  )
  const controls = (
    <>
      <AppText
        variant="subhead"
        color={errorMessage ? 'inverseWarning' : 'onInverse'}
        align="center">
        {errorMessage ?? 'Fit the whole page inside the corners.'}
      </AppText>
      <View style={styles.row}>
        <View style={styles.side} />
        <Touchable
          aria-label="Take photo"
          aria-busy={isCapturing}
          disabled={!capabilities || isCapturing}
          onPress={takePhoto}
          style={[styles.shutter, !capabilities && styles.disabled]}>
          <View style={styles.shutterDisc}>
            {isCapturing && <ActivityIndicator color={mediaColors.background} />}
          </View>
        </Touchable>
        <View style={styles.side}>
          {pageCount > 0 && (
            <TextButton
              label="Cancel"
              variant="bodyStrong"
              color="onInverse"
              disabled={isCapturing}
              onPress={onShowPages}
            />
          )}
        </View>
      </View>
    </>
  )

  return (
    <CameraFrame
      title={pageIndex > 0 ? `Page ${pageIndex + 1}` : 'Letter or flyer'}
      onClose={onClose}
      action={torchButton}
      controls={controls}>
      <camera.Viewfinder
        ref={viewfinder}
        isActive={isFocused && isInForeground}
        isTorchOn={isTorchOn}
        onReady={readyCapabilities => {
          setCapabilities(readyCapabilities)
          setErrorMessage(null)
        }}
        onError={() =>
          setErrorMessage('The camera isn’t available. Close it and use your photo library.')
        }
        style={StyleSheet.absoluteFill}
      />
      <FramingGuide />
    </CameraFrame>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'center' },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 3,
    borderWidth: 4,
    borderColor: mediaColors.foreground,
    borderRadius: SHUTTER_SIZE / 2,
    overflow: 'hidden',
  },
  shutterDisc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: SHUTTER_SIZE / 2,
    backgroundColor: mediaColors.foreground,
  },
  disabled: { opacity: DISABLED_OPACITY },
})
