import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { Card } from '@/components/Card'
import { GlowingBorder } from '@/components/GlowingBorder'
import type { SourceItem } from '@/types/api'
import { getSourceTitle, SOURCE_KINDS } from '../utils/sourceKinds'
import { ItemRow } from './ItemRow'

/** The items that the server is still reading. */
export const ProcessingCard = ({ items }: { items: SourceItem[] }) => {
  const navigation = useNavigation()
  return (
    <View>
      <Card>
        {items.map(item => (
          <ItemRow
            key={item.id}
            icon={SOURCE_KINDS[item.kind].icon}
            title={getSourceTitle(item)}
            subtitle="Reading…"
            receivedAt={item.receivedAt}
            isBusy
            aria-label={`${getSourceTitle(item)}, being read`}
            onPress={() => navigation.navigate('Original', { sourceItemId: item.id })}
          />
        ))}
      </Card>
      <GlowingBorder />
    </View>
  )
}
