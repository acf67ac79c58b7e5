import Copy from 'lucide-react-native/icons/copy'
import Mail from 'lucide-react-native/icons/mail'
import { StyleSheet, View } from 'react-native'
import { EmailText } from '@/components/EmailText'
import { IconTile } from '@/components/IconTile'
import { Touchable } from '@/components/Touchable'
import { useCopyText } from '@/hooks/useCopyText'
import { spacing, useColors } from '@/theme'

export const InboundAddressRow = ({ address }: { address: string }) => {
  const colors = useColors()
  const copyText = useCopyText()
  return (
    <Touchable
      feedback="highlight"
      aria-label={`Copy address, ${address}`}
      onPress={() => copyText(address, 'Address copied')}
      style={styles.row}>
      <IconTile icon={Mail} />
      <View style={styles.address}>
        <EmailText address={address} />
      </View>
      <Copy size={20} color={colors.action} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  address: { flex: 1 },
})
