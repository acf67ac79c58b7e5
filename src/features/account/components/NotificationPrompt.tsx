import Bell from 'lucide-react-native/icons/bell'
import { useMe } from '@/api/resources'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { useNotificationPermission } from '../hooks/useNotificationPermission'
import { useUpdateMe } from '../hooks/useUpdateMe'

/** Explains notifications before the system asks. Renders nothing once the user has decided. */
export const NotificationPrompt = () => {
  const me = useMe().data
  const { permission, requestPermission } = useNotificationPermission()
  const updateMe = useUpdateMe()
  if (!me?.notificationsOn || permission !== 'undetermined') {
    return null
  }
  return (
    <Banner icon={Bell} message="Get a notification when an event needs your review.">
      <Button
        label="No thanks"
        variant="secondary"
        isCompact
        onPress={() => updateMe.run({ notificationsOn: false })}
        isPending={updateMe.isPending}
      />
      <Button label="Notify me" isCompact onPress={requestPermission} />
    </Banner>
  )
}
