import { type ListRenderItemInfo, StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'
import { AnimatedItem, ITEM_TRANSITION } from '@/components/AnimatedItem'
import { LargeTitle } from '@/components/LargeTitle'
import { OfflineBanner } from '@/components/OfflineBanner'
import { ResourceView } from '@/components/ResourceView'
import { useScrollProps } from '@/components/useScrollProps'
import { NotificationPrompt } from '@/features/account/components/NotificationPrompt'
import { spacing } from '@/theme'
import { useReviewLists } from '../hooks/useReviewLists'
import { listPendingRows, type PendingRow } from '../utils/pendingRows'
import { PendingRowView } from './PendingRowView'
import { ProcessingCard } from './ProcessingCard'
import { ReviewListFooter } from './ReviewListFooter'

const TITLE = 'Review'

const renderRow = ({ item }: ListRenderItemInfo<PendingRow>) => (
  <AnimatedItem>
    <PendingRowView row={item} />
  </AnimatedItem>
)

/** A virtualized list of the pending items, with the other lists in its header and footer. */
export const ReviewList = () => {
  const lists = useReviewLists()
  const { pending, processing, refresh } = lists
  const scrollProps = useScrollProps({ title: TITLE, onRefresh: refresh })

  return (
    <Animated.FlatList
      {...scrollProps}
      data={listPendingRows(pending.data ?? [], pending.hasMore)}
      renderItem={renderRow}
      initialNumToRender={16}
      windowSize={9}
      // On Android, clipping detaches rows that a layout animation is still moving.
      removeClippedSubviews={false}
      itemLayoutAnimation={ITEM_TRANSITION}
      skipEnteringExitingAnimations
      ListHeaderComponent={
        <View style={styles.header}>
          <LargeTitle title={TITLE} />
          <OfflineBanner updatedAt={pending.updatedAt} />
          <NotificationPrompt />
          {processing.data?.length ? (
            <AnimatedItem>
              <ProcessingCard items={processing.data} />
            </AnimatedItem>
          ) : null}
        </View>
      }
      ListFooterComponent={
        <ResourceView resource={pending}>{() => <ReviewListFooter {...lists} />}</ResourceView>
      }
      ListFooterComponentStyle={styles.footer}
    />
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap },
  footer: { flexGrow: 1, gap: spacing.gap, paddingTop: spacing.gap },
})
