import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import type { Evidence, Schemas } from '@/types/api'
import { usePreviewHeight } from '../hooks/usePreviewHeight'
import { PageViewer } from './PageViewer'

interface Props {
  sourceItemId: string
  pages: Schemas['PageView'][]
  evidence: Evidence[]
}

/** An item's pages as a card in a scrolling screen. */
export const PagePreview = ({ sourceItemId, pages, evidence }: Props) => {
  const navigation = useNavigation()
  return (
    <View style={{ height: usePreviewHeight() }}>
      <PageViewer
        pages={pages}
        evidence={evidence}
        onExpand={() => navigation.navigate('Original', { sourceItemId, evidence })}
      />
    </View>
  )
}
