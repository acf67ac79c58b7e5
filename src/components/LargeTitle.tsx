import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme'
import { AppText } from './AppText'
import { ColorBar } from './ColorMark'

interface Props {
  title: string
  barColor?: string
}

export const LargeTitle = ({ title, barColor }: Props) => (
  <View style={styles.row}>
    {barColor ? <ColorBar color={barColor} /> : null}
    <AppText role="heading" variant="largeTitle" maxFontSizeMultiplier={1.6} style={styles.title}>
      {title}
    </AppText>
  </View>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap, paddingHorizontal: spacing.xs },
  title: { flex: 1 },
})
