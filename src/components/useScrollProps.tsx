import { useNavigation } from '@react-navigation/native'
import { useLayoutEffect, useState } from 'react'
import { RefreshControl, type ScrollViewProps, StyleSheet } from 'react-native'
import { useBottomInset } from '@/hooks/useBottomInset'
import { MAX_CONTENT_WIDTH, spacing, typography, useColors } from '@/theme'

interface Options {
  /** The screen's large title, which moves into the header once it has scrolled away. */
  title?: string
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>
}

/** The props that give a ScrollView, FlatList or SectionList the behaviour of a screen. */
export const useScrollProps = ({ title, onRefresh }: Options) => {
  const navigation = useNavigation()
  const colors = useColors()
  const bottomInset = useBottomInset()
  const [isTitleScrolledAway, setIsTitleScrolledAway] = useState(false)
  const [isRefreshing, setIsRefreshing] = useState(false)

  useLayoutEffect(() => {
    if (title !== undefined) {
      navigation.setOptions({ title, headerTitle: isTitleScrolledAway ? title : '' })
    }
  }, [navigation, title, isTitleScrolledAway])

  const handleRefresh = async () => {
    setIsRefreshing(true)
    await onRefresh?.()
    setIsRefreshing(false)
  }

  return {
    contentContainerStyle: [styles.content, { paddingBottom: bottomInset + spacing.lg }],
    keyboardShouldPersistTaps: 'handled',
    onScroll: event =>
      setIsTitleScrolledAway(event.nativeEvent.contentOffset.y > typography.largeTitle.lineHeight),
    scrollEventThrottle: 32,
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        colors={[colors.action]}
        progressBackgroundColor={colors.surface}
        tintColor={colors.textSecondary}
      />
    ),
  } satisfies ScrollViewProps
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
})
