import { useNavigation } from '@react-navigation/native'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import Camera from 'lucide-react-native/icons/camera'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { ResourceView } from '@/components/ResourceView'
import { PagePreview } from '@/features/review/components/PagePreview'
import { useSourceItem } from '@/features/review/hooks/useSourceItem'
import { listItemEvidence } from '@/features/review/utils/originalParts'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import type { SourceItemDetail } from '@/types/api'
import { describeScanResult } from '../utils/describeScanResult'
import { ScanOutcomes } from './ScanOutcomes'

const getAdvice = ({ errorCode }: SourceItemDetail) =>
  errorCode === 'unmatched_cancellation'
    ? 'Nothing was changed.'
    : 'Try again with the whole page in view and in good light, or add the event yourself.'

interface Props {
  sourceItemId: string
  isUndone: boolean
  /** The scan's target, which "Add manually" also uses. */
  calendarId: string | null
  onClose: () => void
}

export const ScanResult = ({ sourceItemId, isUndone, calendarId, onClose }: Props) => {
  const navigation = useNavigation()
  const resource = useSourceItem(sourceItemId)
  const hasToast = resource.data?.result?.status === 'added'
  useAnnouncement(resource.data && !hasToast ? describeScanResult(resource.data) : null)

  const addManually = () => {
    navigation.navigate('EventEditor', { sourceItemId, calendarId: calendarId ?? undefined })
    onClose()
  }

  return (
    <>
      <ResourceView resource={resource}>
        {item => (
          <>
            {item.original.pages.length > 0 && (
              <PagePreview
                sourceItemId={item.id}
                pages={item.original.pages}
                evidence={listItemEvidence(item)}
              />
            )}
            {isUndone && (
              <Banner icon={Undo2} title="Undone." message="What this scan added was removed." />
            )}
            {item.status === 'failed' ? (
              <Banner
                tone="warning"
                icon={CalendarX}
                title={`${describeScanResult(item).replace(/\.$/, '')}.`}
                message={getAdvice(item)}>
                <Button label="Add manually" variant="secondary" isCompact onPress={addManually} />
              </Banner>
            ) : (
              <ScanOutcomes
                outcomes={item.outcomes.filter(({ kind }) => !isUndone || kind !== 'added')}
              />
            )}
          </>
        )}
      </ResourceView>
      <Button label="Scan another" icon={Camera} onPress={onClose} />
    </>
  )
}
