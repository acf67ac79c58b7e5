import CameraOff from 'lucide-react-native/icons/camera-off'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useServices } from '@/services'

const MESSAGE = 'Camera access is off — enable in Settings'

export const CameraDeniedBanner = () => {
  const { links } = useServices()
  useAnnouncement(MESSAGE)
  return (
    <Banner tone="warning" icon={CameraOff} message={MESSAGE}>
      <Button
        label="Open Settings"
        variant="secondary"
        isCompact
        onPress={() => links.openSettings()}
      />
    </Banner>
  )
}
