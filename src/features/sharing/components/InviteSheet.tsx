import Mail from 'lucide-react-native/icons/mail'
import { useState } from 'react'
import { getData } from '@/api/client'
import { useAction } from '@/api/useAction'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Section } from '@/components/Section'
import { Sheet } from '@/components/Sheet'
import { TextField } from '@/components/TextField'
import { useShowToast } from '@/store/AppContext'
import type { Calendar } from '@/types/api'

interface Props {
  calendar: Calendar
  isVisible: boolean
  onClose: () => void
}

export const InviteSheet = ({ calendar, isVisible, onClose }: Props) => {
  const showToast = useShowToast()
  const [email, setEmail] = useState('')
  const invite = useAction({
    perform: api =>
      getData(
        api.POST('/calendars/{calendar_id}/members', {
          params: { path: { calendar_id: calendar.id } },
          body: { email: email.trim() },
        }),
      ),
    // A refusal can mean that Plus has lapsed.
    invalidates: ['members', 'me'],
    errorDisplay: 'inline',
    onSuccess: member => {
      setEmail('')
      onClose()
      showToast({ message: `Invitation sent to ${member.inviteEmail}` })
    },
  })

  const changeEmail = (text: string) => {
    setEmail(text)
    invite.clearError()
  }

  return (
    <Sheet isVisible={isVisible} title="Invite a co-owner" onClose={onClose}>
      <Section
        footnote={`They can add and update events in ${calendar.name} once they sign in with this email and accept.`}>
        <Card>
          <TextField
            label="Email"
            icon={Mail}
            value={email}
            onChangeText={changeEmail}
            error={invite.errorMessage}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            enterKeyHint="send"
            onSubmitEditing={() => invite.run()}
          />
        </Card>
      </Section>
      <Button label="Send invitation" onPress={invite.run} isPending={invite.isPending} />
    </Sheet>
  )
}
