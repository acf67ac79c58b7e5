import { type StyleProp, StyleSheet, type TextStyle } from 'react-native'
import { AppText } from '@/components/AppText'

interface Props {
  text: string
  style?: StyleProp<TextStyle>
}

export const PreviousValue = ({ text, style }: Props) => (
  <AppText variant="caption" color="textSecondary" numberOfLines={3} style={style}>
    was{' '}
    {text ? (
      <AppText variant="caption" color="textSecondary" style={styles.replaced}>
        {text}
      </AppText>
    ) : (
      'empty'
    )}
  </AppText>
)

const styles = StyleSheet.create({
  replaced: { textDecorationLine: 'line-through' },
})
