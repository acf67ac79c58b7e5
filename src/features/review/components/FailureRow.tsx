import { useNavigation } from '@react-navigation/native'
import type { LucideIcon } from 'lucide-react-native'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import Gauge from 'lucide-react-native/icons/gauge'
import Info from 'lucide-react-native/icons/info'
import MailCheck from 'lucide-react-native/icons/mail-check'
import Paperclip from 'lucide-react-native/icons/paperclip'
import { StyleSheet, View } from 'react-native'
import { useMe } from '@/api/resources'
import { useAction } from '@/api/useAction'
import { AppText } from '@/components/AppText'
import { TextButton } from '@/components/TextButton'
import { useOnlineGuard } from '@/hooks/useOnlineGuard'
import type { UpgradeReason } from '@/navigation/types'
import { useServices } from '@/services'
import { useShowToast } from '@/store/AppContext'
import { spacing } from '@/theme'
import type { Schemas, SourceItem } from '@/types/api'
import { getSourceTitle } from '../utils/sourceKinds'
import { ItemRow } from './ItemRow'

const FAILURE_KINDS: Partial<
  Record<Schemas['FailureCode'], { icon: LucideIcon; upgradeReason?: UpgradeReason }>
> = {
  monthly_limit: { icon: Gauge, upgradeReason: 'emails' },
  attachments_need_plus: { icon: Paperclip, upgradeReason: 'attachments' },
  forwarding_confirmation: { icon: MailCheck },
  unmatched_cancellation: { icon: CalendarX },
}

// Matches the prefixes of a forwarded or answered subject, as in "Fwd: Re: Sports day".
const SUBJECT_PREFIXES = /^(?:(?:fwd?|re):\s*)+/i

const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1)

/** An item that gave no event: the reason, the original and what the user can do. */
export const FailureRow = ({ item }: { item: SourceItem }) => {
  const { links } = useServices()
  const navigation = useNavigation()
  const guardOnline = useOnlineGuard()
  const showToast = useShowToast()
  const isFree = useMe().data?.tier === 'free'
  const { icon = Info, upgradeReason } = (item.errorCode && FAILURE_KINDS[item.errorCode]) ?? {}
  const { link } = item
  const reason = capitalize(item.error ?? 'Couldn’t be read')
  const sourceTitle = getSourceTitle(item)

  const dismissal = useAction({
    perform: api =>
      api.POST('/source-items/{source_item_id}/dismiss', {
        params: { path: { source_item_id: item.id } },
      }),
    invalidates: ['sourceItems', 'reviews'],
    onSuccess: () => showToast({ message: 'Dismissed' }),
  })
  const addManually = guardOnline(() =>
    navigation.navigate('EventEditor', {
      sourceItemId: item.id,
      initialFields: { title: item.subject?.replace(SUBJECT_PREFIXES, '') ?? '' },
    }),
  )
  const openLink = (url: string) =>
    links.openUrl(url).catch(() => showToast({ message: 'Couldn’t open the link', isError: true }))

  return (
    <View>
      <ItemRow
        icon={icon}
        tone={upgradeReason ? 'warning' : 'action'}
        title={reason}
        subtitle={sourceTitle}
        note={
          link && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {link}
            </AppText>
          )
        }
        receivedAt={item.receivedAt}
        aria-label={`${reason}, ${sourceTitle}`}
        accessibilityHint="Opens the original"
        onPress={() => navigation.navigate('Original', { sourceItemId: item.id })}
      />
      <View style={styles.actions}>
        {link ? (
          <TextButton
            label="Confirm in Gmail"
            role="link"
            variant="subheadStrong"
            onPress={() => openLink(link)}
          />
        ) : null}
        {upgradeReason && isFree && (
          <TextButton
            label="Upgrade"
            variant="subheadStrong"
            onPress={() => navigation.navigate('Upgrade', { reason: upgradeReason })}
          />
        )}
        {item.errorCode !== 'forwarding_confirmation' && (
          <TextButton
            label="Add manually"
            accessibilityLabel={`Add manually: ${sourceTitle}`}
            variant="subheadStrong"
            onPress={addManually}
          />
        )}
        <TextButton
          label="Dismiss"
          accessibilityLabel={`Dismiss: ${sourceTitle}`}
          variant="subheadStrong"
          isPending={dismissal.isPending}
          onPress={() => dismissal.run()}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  // Starts below the row's text, past its icon.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginTop: -spacing.sm,
    paddingLeft: spacing.md + spacing.xl + spacing.gap,
    paddingRight: spacing.sm,
  },
})
