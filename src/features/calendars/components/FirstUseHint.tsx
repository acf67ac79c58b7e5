import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { InboundAddressRow } from '@/features/account/components/InboundAddressRow'
import { spacing } from '@/theme'

export const FirstUseHint = ({ inboundAddress }: { inboundAddress: string }) => (
  <Card>
    <View style={styles.texts}>
      <AppText role="heading" variant="bodyStrong">
        Forward your first email
      </AppText>
      <AppText variant="subhead" color="textSecondary">
        Open an email with a date in it, tap Forward and send it to your address below. Its event
        lands here, or in Review if it needs a check.
      </AppText>
    </View>
    <InboundAddressRow address={inboundAddress} />
  </Card>
)

const styles = StyleSheet.create({
  texts: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.gap },
})
