import { StyleSheet, View } from 'react-native'
import { MAX_TITLE_FONT_SCALE, spacing } from '@/theme'
import { AppText } from './AppText'
import { ColorBar } from './ColorMark'

interface Props {
  title: string
  barColor?: string
}

export const LargeTitle = ({ title, barColor }: Props) => (
  <View style={styles.row}>
    {barColor ? <ColorBar color={barColor} /> : null}
    <AppText
      role="heading"
      variant="largeTitle"
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      style={styles.title}>
      {title}
    </AppText>
  </View>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap, paddingHorizontal: spacing.xs },
  title: { flex: 1 },
})
