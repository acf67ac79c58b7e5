import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs'
import { StyleSheet } from 'react-native'
import { usePendingReviews } from '@/api/resources'
import { createStyleHook } from '@/theme'

const MAX_BADGE_COUNT = 99

/** The badge counts pending items. Without any, a dot shows that an item could not be added. */
export const useReviewTabOptions = (): BottomTabNavigationOptions => {
  const styles = useStyles()
  const { firstPage } = usePendingReviews()
  const { pendingCount = 0, cardCount = 0 } = firstPage ?? {}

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

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    badge: { end: -8, backgroundColor: colors.badge, color: colors.onBadge, fontWeight: '600' },
    dot: { top: 0, end: 0, minWidth: 10, height: 10, borderRadius: 5 },
  }),
)
