import { StyleSheet, View } from 'react-native'
import { useAction } from '@/api/useAction'
import { AppText } from '@/components/AppText'
import { EmailText } from '@/components/EmailText'
import { TextButton } from '@/components/TextButton'
import { useConfirmedAction } from '@/hooks/useConfirmedAction'
import { createStyleHook, spacing } from '@/theme'
import type { Member } from '@/types/api'
import { formatTimeAgo } from '@/utils/dateFormat'
import { parseApiDate } from '@/utils/eventDates'

const describeMember = ({ state, canEdit, invitedAt }: Member) => {
  if (state === 'invited') {
    return `Invited ${formatTimeAgo(parseApiDate(invitedAt))}`
  }
  return canEdit ? 'Can add and update events' : 'Read-only until Plus returns'
}

interface Props {
  calendarId: string
  member: Member
}

export const MemberRow = ({ calendarId, member }: Props) => {
  const styles = useStyles()
  const isInvited = member.state === 'invited'
  const remove = useAction({
    perform: api =>
      api.DELETE('/calendars/{calendar_id}/members/{member_id}', {
        params: { path: { calendar_id: calendarId, member_id: member.id } },
      }),
    invalidates: ['members'],
  })
  const confirmRemoval = useConfirmedAction(remove, {
    title: `Remove ${member.inviteEmail}?`,
    message: isInvited
      ? 'They won’t be able to accept the invitation.'
      : 'They will lose access to this calendar. The events they added stay.',
    confirmLabel: 'Remove',
  })

  return (
    <View style={styles.row}>
      <View aria-hidden style={[styles.avatar, !isInvited && styles.acceptedAvatar]}>
        <AppText
          variant="subheadStrong"
          color={isInvited ? 'text' : 'success'}
          allowFontScaling={false}>
          {member.inviteEmail.charAt(0).toUpperCase()}
        </AppText>
      </View>
      <View style={styles.texts}>
        <EmailText address={member.inviteEmail} />
        <AppText variant="caption" color="textSecondary">
          {describeMember(member)}
        </AppText>
      </View>
      <TextButton
        label="Remove"
        accessibilityLabel={`Remove ${member.inviteEmail}`}
        variant="subhead"
        color="danger"
        onPress={confirmRemoval}
        isPending={remove.isPending}
      />
    </View>
  )
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.gap,
      paddingHorizontal: spacing.md,
      paddingVertical: 6,
    },
    avatar: {
      width: 32,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 16,
      backgroundColor: colors.fill,
    },
    acceptedAvatar: { backgroundColor: colors.successSurface },
    texts: { flex: 1 },
  }),
)
