import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'
import { type Tone, toneColors, useColors } from '@/theme'

interface Props {
  icon: LucideIcon
  tone?: Tone
  size?: number
}

export const IconTile = ({ icon: Icon, tone = 'action', size = 32 }: Props) => {
  const colors = useColors()
  const { foreground, background } = toneColors[tone]
  const shape = { width: size, height: size, borderRadius: size / 4 }
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <Icon size={Math.round(size * 0.55)} color={colors[foreground]} strokeWidth={1.9} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
})
