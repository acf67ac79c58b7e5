import { StyleSheet } from 'react-native'
import { useAction } from '@/api/useAction'
import { Button } from '@/components/Button'
import { Section } from '@/components/Section'
import { useConfirmedAction } from '@/hooks/useConfirmedAction'
import { useServices } from '@/services'
import { useCaptureQueueStore, useSession } from '@/store/AppContext'
import { spacing } from '@/theme'

export const DeleteAccountSection = () => {
  const { captureStorage } = useServices()
  const { endSession } = useSession()
  const captureQueueStore = useCaptureQueueStore()

  const deleteAccount = useAction({
    perform: async api => {
      await api.DELETE('/me')
      const storedNames = captureQueueStore.getState().captures.flatMap(item => item.storedNames)
      captureQueueStore.persist.clearStorage()
      await Promise.allSettled(storedNames.map(name => captureStorage.deleteFile(name)))
      await endSession()
    },
  })
  const confirmDeletion = useConfirmedAction(deleteAccount, {
    title: 'Delete your account?',
    message:
      'Your calendars, events, emails and scans will be deleted, also for co-owners and subscribers. This can’t be undone.',
    confirmLabel: 'Delete account',
  })

  return (
    <Section footnote="Permanently deletes your calendars, events and every original.">
      <Button
        label="Delete account"
        variant="destructive"
        onPress={confirmDeletion}
        isPending={deleteAccount.isPending}
        style={styles.button}
      />
    </Section>
  )
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.gap },
})
