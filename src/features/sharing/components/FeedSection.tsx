import { Platform } from 'react-native'
import { useAction } from '@/api/useAction'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Section } from '@/components/Section'
import { useConfirmedAction } from '@/hooks/useConfirmedAction'
import { useServices } from '@/services'
import { useShowToast } from '@/store/AppContext'
import type { Calendar } from '@/types/api'
import { getSubscriptionLinks, type SubscriptionLink } from '../utils/subscriptionLinks'
import { FeedLink } from './FeedLink'

interface Props {
  calendar: Calendar
  feedUrl: string
}

export const FeedSection = ({ calendar, feedUrl }: Props) => {
  const { links } = useServices()
  const showToast = useShowToast()
  const { apple, google, outlook } = getSubscriptionLinks(feedUrl, calendar.name)
  const subscriptionLinks: SubscriptionLink[] =
    Platform.OS === 'android' ? [google, outlook] : [apple, google, outlook]

  const subscribe = (url: string) =>
    links
      .openUrl(url)
      .catch(() =>
        showToast({ message: 'That didn’t open. Copy the link instead.', isError: true }),
      )

  const reset = useAction({
    perform: api =>
      api.POST('/calendars/{calendar_id}/feed-token', {
        params: { path: { calendar_id: calendar.id } },
      }),
    invalidates: ['calendars'],
    onSuccess: () => showToast({ message: 'Link reset. The old one no longer works.' }),
  })
  const confirmReset = useConfirmedAction(reset, {
    title: 'Reset the link?',
    message: 'The old link stops working, and everyone who subscribed will need the new one.',
    confirmLabel: 'Reset link',
  })

  return (
    <Section
      title="Read-only feed"
      footnote="Anyone with the link can see these events. Resetting it turns the old link off.">
      <Card>
        <FeedLink feedUrl={feedUrl} />
        {subscriptionLinks.map(({ label, note, url }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={note}
            isStrong={false}
            onPress={() => subscribe(url)}
          />
        ))}
        <ListRow
          title="Reset link"
          color="danger"
          onPress={confirmReset}
          isPending={reset.isPending}
        />
      </Card>
    </Section>
  )
}
