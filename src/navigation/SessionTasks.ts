import { useInboxPolling } from '@/api/useInboxPolling'
import { useEntitlementRefresh } from '@/features/account/hooks/useEntitlementRefresh'
import { useNotificationTap } from '@/features/account/hooks/useNotificationTap'
import { usePushRegistration } from '@/features/account/hooks/usePushRegistration'
import { useEventAlerts } from '@/features/events/hooks/useEventAlerts'
import { useCaptureUploads } from '@/features/scan/hooks/useCaptureUploads'

/** Runs the hooks that work for as long as an account is signed in, whichever screen is open. */
export const SessionTasks = () => {
  useInboxPolling()
  useEntitlementRefresh()
  usePushRegistration()
  useNotificationTap()
  useEventAlerts()
  useCaptureUploads()
  return null
}
