import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Logo } from '@/components/Logo'
import { MAX_TITLE_FONT_SCALE, spacing } from '@/theme'

/** Below this window height, a smaller logo leaves room for what follows. */
const COMPACT_WINDOW_HEIGHT = 700

interface Props {
  title: string
  message: string
}

export const BrandHeader = ({ title, message }: Props) => {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT
  return (
    <View style={styles.header}>
      <Logo size={isCompact ? 56 : 84} />
      <AppText
        role="heading"
        variant="largeTitle"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        align="center"
        style={styles.title}>
        {title}
      </AppText>
      <AppText variant={isCompact ? 'subhead' : 'body'} color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.gap },
  title: { marginTop: spacing.gap },
})
