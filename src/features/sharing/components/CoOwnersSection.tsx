import { useNavigation } from '@react-navigation/native'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useState } from 'react'
import { useMe } from '@/api/resources'
import type { Resource } from '@/api/useResource'
import { Card } from '@/components/Card'
import { Chip } from '@/components/Chip'
import { ListRow } from '@/components/ListRow'
import { ResourceView } from '@/components/ResourceView'
import { Section } from '@/components/Section'
import { Skeleton } from '@/components/Skeleton'
import { useOnlineGuard } from '@/hooks/useOnlineGuard'
import type { Calendar, Member } from '@/types/api'
import { InviteSheet } from './InviteSheet'
import { MemberRow } from './MemberRow'

interface Props {
  calendar: Calendar
  members: Resource<Member[]>
}

export const CoOwnersSection = ({ calendar, members }: Props) => {
  const navigation = useNavigation()
  const guardOnline = useOnlineGuard()
  const needsPlus = useMe().data?.canInvite === false
  const [isInviting, setIsInviting] = useState(false)

  const inviteRow = needsPlus ? (
    <ListRow
      title="Invite by email"
      accessibilityLabel="Invite by email, needs Plus"
      icon={UserPlus}
      trailing={<Chip label="Plus" />}
      onPress={() => navigation.navigate('Upgrade', { reason: 'coOwners' })}
    />
  ) : (
    <ListRow
      title="Invite by email"
      icon={UserPlus}
      color="action"
      onPress={guardOnline(() => setIsInviting(true))}
    />
  )

  return (
    <Section
      title="Co-owners"
      footnote={
        members.data &&
        'Co-owners can add and update events. Only you can share or delete the calendar.'
      }>
      <ResourceView resource={members} skeleton={<Skeleton rowCounts={[2]} />}>
        {items => (
          <Card>
            {items.map(member => (
              <MemberRow key={member.id} calendarId={calendar.id} member={member} />
            ))}
            {inviteRow}
          </Card>
        )}
      </ResourceView>
      <InviteSheet
        calendar={calendar}
        isVisible={isInviting}
        onClose={() => setIsInviting(false)}
      />
    </Section>
  )
}
