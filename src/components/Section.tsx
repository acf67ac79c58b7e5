import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme'
import { AppText } from './AppText'

interface HeaderProps {
  title: string
  /** A TextButton at the end of the header. */
  action?: ReactNode
}

export const SectionHeader = ({ title, action }: HeaderProps) => (
  <View style={styles.header}>
    <AppText role="heading" variant="captionStrong" color="textSecondary" style={styles.title}>
      {title}
    </AppText>
    {action ? <View style={styles.action}>{action}</View> : null}
  </View>
)

export const Footnote = ({ children }: { children: ReactNode }) => (
  <AppText variant="caption" color="textSecondary" style={styles.footnote}>
    {children}
  </AppText>
)

interface Props extends Partial<HeaderProps> {
  footnote?: string
  children: ReactNode
}

/** A Card with a header above it and a footnote below it. */
export const Section = ({ title, action, footnote, children }: Props) => (
  <View>
    {title ? <SectionHeader title={title} action={action} /> : null}
    {children}
    {footnote ? <Footnote>{footnote}</Footnote> : null}
  </View>
)

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: 6,
  },
  title: { flex: 1 },
  // The button keeps its 44 pt target without making the header taller.
  action: { marginVertical: -13 },
  footnote: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
})
