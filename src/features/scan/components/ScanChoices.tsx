import Camera from 'lucide-react-native/icons/camera'
import FileText from 'lucide-react-native/icons/file-text'
import ImageIcon from 'lucide-react-native/icons/image'
import { OFFLINE_MESSAGE } from '@/api/errors'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { useIsOnline } from '@/store/AppContext'
import { useScanSources } from '../hooks/useScanSources'
import { CameraDeniedBanner } from './CameraDeniedBanner'
import { ScanHero } from './ScanHero'

interface Props {
  calendarId: string | null
  /** The target calendar accepts no events. */
  disabled: boolean
}

export const ScanChoices = ({ calendarId, disabled }: Props) => {
  const sources = useScanSources(calendarId)
  const isOnline = useIsOnline()
  const pickerProps = {
    value: isOnline ? undefined : OFFLINE_MESSAGE,
    disabled: disabled || !isOnline || sources.openPicker !== null,
    hasChevron: isOnline,
  }
  return (
    <>
      <ScanHero
        title="Snap a letter or flyer"
        message={
          isOnline
            ? 'We’ll find the date, time and place.'
            : 'We’ll keep it and read it when you’re back online.'
        }>
        {sources.isCameraDenied ? (
          <CameraDeniedBanner />
        ) : (
          <Button label="Camera" icon={Camera} onPress={sources.openCamera} disabled={disabled} />
        )}
      </ScanHero>
      <Card>
        <ListRow
          {...pickerProps}
          title="Photo library"
          icon={ImageIcon}
          onPress={sources.pickPhoto}
          isPending={sources.openPicker === 'photo'}
        />
        <ListRow
          {...pickerProps}
          title="PDF or screenshot"
          icon={FileText}
          onPress={sources.pickDocument}
          isPending={sources.openPicker === 'document'}
        />
      </Card>
    </>
  )
}
