import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useIsLargeText } from '@/hooks/useIsLargeText'
import { MIN_ROW_HEIGHT, spacing } from '@/theme'
import { AppText } from './AppText'
import { ErrorText } from './ErrorText'

interface Props {
  label: string
  /** Shown below the label. */
  detail?: ReactNode
  leading?: ReactNode
  error?: string
  /** The controls, which move below the label when both do not fit. */
  children: ReactNode
}

export const FormRow = ({ label, detail, leading, error, children }: Props) => {
  const isLargeText = useIsLargeText()
  return (
    <View style={styles.container}>
      <View style={[styles.row, isLargeText && styles.largeTextRow]}>
        <View style={styles.heading}>
          {leading}
          <View style={styles.labels}>
            <AppText>{label}</AppText>
            {detail}
          </View>
        </View>
        <View style={styles.controls}>{children}</View>
      </View>
      <ErrorText message={error} style={styles.error} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    minHeight: MIN_ROW_HEIGHT,
    paddingVertical: 2,
  },
  largeTextRow: { rowGap: spacing.xs, paddingVertical: spacing.sm },
  heading: { flexDirection: 'row', flexGrow: 1, gap: spacing.gap, maxWidth: '100%' },
  labels: { flexShrink: 1 },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  error: { paddingBottom: spacing.sm },
})
