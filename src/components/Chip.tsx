import { StyleSheet, View } from 'react-native'
import { spacing, type Tone, toneColors, useColors } from '@/theme'
import { AppText } from './AppText'

interface Props {
  label: string
  tone?: Tone
}

export const Chip = ({ label, tone = 'action' }: Props) => {
  const colors = useColors()
  const { foreground, background } = toneColors[tone]
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: 6 },
})
