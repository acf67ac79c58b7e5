import { useNavigation } from '@react-navigation/native'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Section } from '@/components/Section'
import { useDateFormat } from '@/hooks/useDateFormat'
import type { SourceSummary } from '@/types/api'
import { parseApiDate } from '@/utils/eventDates'
import { SOURCE_KINDS } from '@/features/review/utils/sourceKinds'

export const OriginalSection = ({ source }: { source: SourceSummary }) => {
  const navigation = useNavigation()
  const { formatDayAndTime } = useDateFormat()
  const { icon, label } = SOURCE_KINDS[source.kind]
  const receivedAt = formatDayAndTime(parseApiDate(source.receivedAt))
  return (
    <Section title="Original">
      <Card>
        <ListRow
          icon={icon}
          title={(source.kind === 'email' && source.subject) || label}
          subtitle={[source.sender, receivedAt].filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('Original', { sourceItemId: source.id })}
        />
      </Card>
    </Section>
  )
}
