import { StyleSheet, View } from 'react-native'
import { ColorBar } from '@/components/ColorMark'
import { evidenceColors } from '@/theme'

export const EvidenceBar = ({ field }: { field: keyof typeof evidenceColors }) => (
  <View style={styles.container}>
    <ColorBar color={evidenceColors[field]} width={4} />
  </View>
)

const styles = StyleSheet.create({
  container: { alignSelf: 'center', flexDirection: 'row', height: 22 },
})
