import Copy from 'lucide-react-native/icons/copy'
import Link from 'lucide-react-native/icons/link'
import Share from 'lucide-react-native/icons/share'
import { StyleSheet, View } from 'react-native'
import { useAction } from '@/api/useAction'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { IconTile } from '@/components/IconTile'
import { useCopyText } from '@/hooks/useCopyText'
import { useServices } from '@/services'
import { spacing } from '@/theme'

export const FeedLink = ({ feedUrl }: { feedUrl: string }) => {
  const { shareSheet } = useServices()
  const copyText = useCopyText()
  const share = useAction({ perform: () => shareSheet.shareText(feedUrl), isAllowedOffline: true })
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <IconTile icon={Link} />
        <AppText
          variant="subhead"
          color="textSecondary"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.url}>
          {feedUrl}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          label="Copy"
          icon={Copy}
          isCompact
          onPress={() => copyText(feedUrl, 'Link copied')}
        />
        <Button label="Share" icon={Share} isCompact onPress={share.run} />
      </ButtonRow>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.gap, padding: spacing.md, paddingTop: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  url: { flex: 1 },
})
