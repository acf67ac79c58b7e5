import type { LucideIcon } from 'lucide-react-native'
import Info from 'lucide-react-native/icons/info'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { radius, spacing, type Tone, toneColors, typography, useColors } from '@/theme'
import { AppText } from './AppText'
import { ButtonRow } from './ButtonRow'

interface Props {
  /** A bold lead-in on the same line as the message, such as "On hold:". */
  title?: string
  message: ReactNode
  tone?: Tone
  icon?: LucideIcon
  /** Compact Buttons, laid out below the message. */
  children?: ReactNode
}

export const Banner = ({ title, message, tone = 'action', icon: Icon = Info, children }: Props) => {
  const colors = useColors()
  const { foreground, background } = toneColors[tone]
  const firstLineHeight = typography.subhead.lineHeight * useWindowDimensions().fontScale
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View style={styles.row}>
        <View style={[styles.icon, { height: firstLineHeight }]}>
          <Icon size={20} color={colors[foreground]} />
        </View>
        <AppText variant="subhead" color={foreground} style={styles.message}>
          {title ? (
            <AppText variant="subheadStrong" color={foreground}>
              {title}{' '}
            </AppText>
          ) : null}
          {message}
        </AppText>
      </View>
      {children ? <ButtonRow>{children}</ButtonRow> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.gap,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gap,
    borderRadius: radius.card,
  },
  row: { flexDirection: 'row', gap: 10 },
  icon: { justifyContent: 'center' },
  message: { flex: 1 },
})
