import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs'
import { useEffect, useRef } from 'react'
import { StyleSheet } from 'react-native'
import { usePendingReviews } from '@/api/resources'
import { useResourceCache } from '@/api/useResourceCache'
import { createStyleHook } from '@/theme'

export const BADGE_POLL_INTERVAL_MS = 10_000
const MAX_BADGE_COUNT = 99

/** The badge counts pending items. Without any, a dot shows that an item could not be added. */
export const useReviewTabOptions = (): BottomTabNavigationOptions => {
  const styles = useStyles()
  const { firstPage } = usePendingReviews(BADGE_POLL_INTERVAL_MS)
  const { pendingCount = 0, cardCount = 0, processingCount = 0 } = firstPage ?? {}
  useReloadAfterIngestion(firstPage && `${pendingCount}/${cardCount}/${processingCount}`)

  if (pendingCount > 0) {
    return {
      tabBarBadge: pendingCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : pendingCount,
      tabBarBadgeStyle: styles.badge,
      tabBarAccessibilityLabel: `Review, ${pendingCount} pending`,
    }
  }
  if (cardCount > 0) {
    return {
      tabBarBadge: '',
      tabBarBadgeStyle: [styles.badge, styles.dot],
      tabBarAccessibilityLabel: `Review, ${cardCount} not added`,
    }
  }
  return {}
}

/** A change in the counts means that an item was read, which may have changed the other lists. */
const useReloadAfterIngestion = (counts: string | undefined) => {
  const { invalidate } = useResourceCache()
  const previousCounts = useRef(counts)
  useEffect(() => {
    if (previousCounts.current !== undefined && previousCounts.current !== counts) {
      invalidate(['me', 'calendars', 'events', 'sourceItems'])
    }
    previousCounts.current = counts
  }, [counts, invalidate])
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    badge: { backgroundColor: colors.badge, color: colors.onBadge, fontWeight: '600' },
    dot: { top: 0, end: 0, minWidth: 10, height: 10, borderRadius: 5 },
  }),
)
