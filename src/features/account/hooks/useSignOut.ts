import { useServices } from '@/services'
import { useApiClient, useCaptureQueue, useSession } from '@/store/AppContext'
import { describeWaitingCaptures } from '../utils/describeWaitingCaptures'

export const useSignOut = () => {
  const { dialogs } = useServices()
  const { api } = useApiClient()
  const { endSession } = useSession()
  const { captures } = useCaptureQueue()

  return async () => {
    const isConfirmed = await dialogs.confirm({
      title: 'Sign out?',
      message: describeWaitingCaptures(captures),
      confirmLabel: 'Sign out',
      isDestructive: true,
    })
    if (isConfirmed) {
      // Signing out has to work offline. The server's session then ends when it expires.
      api.DELETE('/session').catch(() => {})
      await endSession()
    }
  }
}
