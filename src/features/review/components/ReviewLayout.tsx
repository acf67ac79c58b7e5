import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { OfflineBanner } from '@/components/OfflineBanner'
import { Screen } from '@/components/Screen'
import { ScreenFrame } from '@/components/ScreenFrame'
import { spacing } from '@/theme'
import type { ReviewDetail } from '@/types/api'
import { OriginalPreview } from './OriginalPreview'
import { OriginalViewer } from './OriginalViewer'

/** Two columns of at least a small phone's width each. */
const MIN_SPLIT_WIDTH = 720

interface Props {
  review: ReviewDetail
  footer: ReactNode
  children: ReactNode
}

/** The original above `children`, or beside them in a wide window. */
export const ReviewLayout = ({
  review: { source, original, evidence },
  footer,
  children,
}: Props) => {
  const isWide = useWindowDimensions().width >= MIN_SPLIT_WIDTH
  const originalProps = source && original && { source, original, evidence }

  if (!isWide || !originalProps) {
    return (
      <Screen footer={footer}>
        {originalProps && <OriginalPreview {...originalProps} />}
        {children}
      </Screen>
    )
  }
  return (
    <ScreenFrame footer={footer}>
      <View style={styles.columns}>
        <View style={[styles.column, styles.columnContent]}>
          <OriginalViewer {...originalProps} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.column}
          contentContainerStyle={styles.columnContent}>
          <OfflineBanner />
          {children}
        </ScrollView>
      </View>
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.md },
  column: { flex: 1 },
  columnContent: { gap: spacing.gap, paddingTop: spacing.xs, paddingBottom: spacing.md },
})
