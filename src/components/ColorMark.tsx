import { StyleSheet, View } from 'react-native'

interface Props {
  color: string
}

export const ColorDot = ({ color }: Props) => (
  <View style={[styles.dot, { backgroundColor: color }]} />
)

/** A vertical bar as tall as the row that it is in. */
export const ColorBar = ({ color, width = 6 }: Props & { width?: number }) => (
  <View style={[styles.bar, { width, backgroundColor: color }]} />
)

const styles = StyleSheet.create({
  dot: { width: 12, height: 12, borderRadius: 6 },
  bar: { alignSelf: 'stretch', borderRadius: 3 },
})
