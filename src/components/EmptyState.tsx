import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing, type Tone } from '@/theme'
import { AppText } from './AppText'
import { IconTile } from './IconTile'

interface Props {
  icon: LucideIcon
  title: string
  message?: string
  tone?: Tone
  /** The Buttons that lead on from here. */
  children?: ReactNode
}

/** Fills the free height of its screen and centres itself in it. */
export const EmptyState = ({ icon, title, message, tone, children }: Props) => (
  <View style={styles.container}>
    <IconTile icon={icon} tone={tone} size={88} />
    <View style={styles.texts}>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText variant="subhead" color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
    </View>
    {children ? <View style={styles.actions}>{children}</View> : null}
  </View>
)

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl,
  },
  texts: { alignItems: 'center', gap: spacing.sm, maxWidth: 340 },
  message: { maxWidth: 280 },
  actions: { gap: spacing.sm, width: '100%', maxWidth: 340 },
})
