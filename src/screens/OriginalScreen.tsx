import { StyleSheet, View } from 'react-native'
import { OfflineBanner } from '@/components/OfflineBanner'
import { ResourceView } from '@/components/ResourceView'
import { Screen } from '@/components/Screen'
import { ScreenFrame } from '@/components/ScreenFrame'
import { OriginalViewer } from '@/features/review/components/OriginalViewer'
import { useSourceItem } from '@/features/review/hooks/useSourceItem'
import { listItemEvidence } from '@/features/review/utils/originalParts'
import { useBottomInset } from '@/hooks/useBottomInset'
import type { RootScreenProps } from '@/navigation/types'
import { spacing } from '@/theme'

export const OriginalScreen = ({ route }: RootScreenProps<'Original'>) => {
  const { sourceItemId, evidence } = route.params
  const resource = useSourceItem(sourceItemId)
  const bottomInset = useBottomInset()
  const item = resource.data

  if (!item) {
    return (
      <Screen>
        <ResourceView resource={resource}>{() => null}</ResourceView>
      </Screen>
    )
  }
  return (
    <ScreenFrame>
      <View style={[styles.content, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
        <OfflineBanner />
        <OriginalViewer
          source={item}
          original={item.original}
          evidence={evidence ?? listItemEvidence(item)}
        />
      </View>
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.gap, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
})
