import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'

/** An address that wraps before its "@" when it does not fit, and not in the middle of a word. */
export const EmailText = ({ address }: { address: string }) => (
  <View accessible aria-label={address} style={styles.parts}>
    {address.split(/(?=@)/).map(part => (
      <AppText key={part} variant="subheadStrong" style={styles.part}>
        {part}
      </AppText>
    ))}
  </View>
)

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap' },
  part: { maxWidth: '100%' },
})
