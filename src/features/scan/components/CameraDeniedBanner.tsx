import CameraOff from 'lucide-react-native/icons/camera-off'
import { Banner } from '@/components/Banner'
import { OpenSettingsButton } from '@/components/OpenSettingsButton'
import { useAnnouncement } from '@/hooks/useAnnouncement'

const MESSAGE = 'Camera access is off — enable in Settings'

export const CameraDeniedBanner = () => {
  useAnnouncement(MESSAGE)
  return (
    <Banner tone="warning" icon={CameraOff} message={MESSAGE}>
      <OpenSettingsButton />
    </Banner>
  )
}
