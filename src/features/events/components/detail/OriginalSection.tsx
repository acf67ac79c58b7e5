import { useNavigation } from '@react-navigation/native'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Section } from '@/components/Section'
import { SourceThumbnail } from '@/features/review/components/SourceThumbnail'
import { getSourceTitle } from '@/features/review/utils/sourceKinds'
import { useDateFormat } from '@/hooks/useDateFormat'
import type { SourceSummary } from '@/types/api'
import { parseApiDate } from '@/utils/eventDates'

export const OriginalSection = ({ source }: { source: SourceSummary }) => {
  const navigation = useNavigation()
  const { formatDayAndTime } = useDateFormat()
  const receivedAt = formatDayAndTime(parseApiDate(source.receivedAt))
  return (
    <Section title="Original">
      <Card>
        <ListRow
          leading={<SourceThumbnail source={source} size={source.thumbnailPath ? 64 : 32} />}
          title={source.kind === 'camera' ? 'Scanned with the camera' : getSourceTitle(source)}
          subtitle={[source.sender, receivedAt].filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('Original', { sourceItemId: source.id })}
        />
      </Card>
    </Section>
  )
}
