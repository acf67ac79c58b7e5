import { StyleSheet, View } from 'react-native'
import { useAction } from '@/api/useAction'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { Card } from '@/components/Card'
import { Chip } from '@/components/Chip'
import { ColorBar } from '@/components/ColorMark'
import { useServices } from '@/services'
import { useShowToast } from '@/store/AppContext'
import type { Invite } from '@/types/api'

export const InviteCard = ({ invite }: { invite: Invite }) => {
  const { haptics } = useServices()
  const showToast = useShowToast()
  const params = { path: { invite_id: invite.id } }
  const accept = useAction({
    perform: api => api.POST('/invites/{invite_id}/accept', { params }),
    invalidates: ['invites', 'calendars', 'events', 'reviews'],
    onSuccess: () => {
      haptics.trigger('success')
      showToast({ message: `You joined ${invite.calendarName}` })
    },
  })
  const decline = useAction({
    perform: api => api.POST('/invites/{invite_id}/decline', { params }),
    invalidates: ['invites'],
    onSuccess: () => showToast({ message: 'Invitation declined' }),
  })

  return (
    <Card isPadded>
      <View style={styles.header}>
        <ColorBar color={invite.calendarColor} />
        <AppText variant="bodyStrong" style={styles.name}>
          {invite.calendarName}
        </AppText>
        <Chip label="Invitation" />
      </View>
      <AppText variant="subhead" color="textSecondary">
        {invite.ownerEmail} invited you to co-own this calendar.
      </AppText>
      <ButtonRow>
        <Button
          label="Decline"
          accessibilityLabel={`Decline ${invite.calendarName}`}
          variant="secondary"
          isCompact
          disabled={accept.isPending}
          isPending={decline.isPending}
          onPress={decline.run}
        />
        <Button
          label="Accept"
          accessibilityLabel={`Accept ${invite.calendarName}`}
          isCompact
          disabled={decline.isPending}
          isPending={accept.isPending}
          onPress={accept.run}
        />
      </ButtonRow>
    </Card>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { flex: 1 },
})
