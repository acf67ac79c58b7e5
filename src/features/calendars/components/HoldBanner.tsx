import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'
import { useCalendars } from '@/api/resources'
import { useAction } from '@/api/useAction'
import { Button } from '@/components/Button'
import { useConfirmedAction } from '@/hooks/useConfirmedAction'
import { useServices } from '@/services'
import { useIsOnline, useShowToast } from '@/store/AppContext'
import { spacing } from '@/theme'
import type { Calendar } from '@/types/api'
import { ReadOnlyBanner } from './ReadOnlyBanner'

/** Explains a hold to the calendar's owner, with the two ways to end it. */
export const HoldBanner = ({ calendar }: { calendar: Calendar }) => {
  const navigation = useNavigation()
  const { haptics } = useServices()
  const showToast = useShowToast()
  const isOnline = useIsOnline()
  const activeCalendar = useCalendars().data?.find(
    ({ role, status }) => role === 'owner' && status === 'active',
  )

  const activate = useAction({
    perform: api =>
      api.POST('/calendars/{calendar_id}/activate', {
        params: { path: { calendar_id: calendar.id } },
      }),
    invalidates: ['calendars', 'events', 'me', 'reviews'],
    onSuccess: () => {
      haptics.trigger('success')
      showToast({ message: `${calendar.name} is active` })
    },
  })
  const confirmAndActivate = useConfirmedAction(activate, {
    title: `Keep “${calendar.name}” active?`,
    message:
      activeCalendar && `${activeCalendar.name} goes on hold instead. No events are deleted.`,
    confirmLabel: 'Keep active',
    isDestructive: false,
  })

  return (
    <ReadOnlyBanner calendar={calendar}>
      <Button
        label="Upgrade"
        isCompact
        disabled={!isOnline}
        onPress={() => navigation.navigate('Upgrade', { reason: 'hold' })}
      />
      <Button
        label="Keep this one"
        variant="secondary"
        isCompact
        disabled={!isOnline}
        isPending={activate.isPending}
        onPress={confirmAndActivate}
        style={styles.keepButton}
      />
    </ReadOnlyBanner>
  )
}

const styles = StyleSheet.create({
  // Keeps the label on one line on a 320 pt screen.
  keepButton: { paddingHorizontal: spacing.xs },
})
