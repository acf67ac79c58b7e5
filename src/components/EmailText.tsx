import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'

const ZERO_WIDTH_SPACE = '\u200B'

/** An address that wraps before its "@" when it does not fit, and then before a dot. */
export const EmailText = ({ address }: { address: string }) => (
  <View accessible aria-label={address} style={styles.parts}>
    {address.split(/(?=@)/).map(part => (
      <AppText key={part} variant="subheadStrong" style={styles.part}>
        {part.replaceAll('.', `${ZERO_WIDTH_SPACE}.`)}
      </AppText>
    ))}
  </View>
)

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap' },
  part: { maxWidth: '100%' },
})
