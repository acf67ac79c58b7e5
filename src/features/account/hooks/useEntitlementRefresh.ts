import { useResourceCache } from '@/api/useResourceCache'
import { useOnForeground } from '@/hooks/useOnForeground'
import { useServices } from '@/services'
import { useApiClient, useIsOnline } from '@/store/AppContext'

/** Has the server verify the entitlement at launch, in the foreground and on reconnecting. */
export const useEntitlementRefresh = () => {
  const { billing } = useServices()
  const { api } = useApiClient()
  const { invalidate } = useResourceCache()

  const refreshEntitlement = async () => {
    const { receipt } = await billing.getEntitlement()
    await api.POST('/entitlement/refresh', { body: { receipt } })
    await invalidate(['me', 'calendars'])
  }

  // After a failure, the server's last known tier applies until the next attempt.
  useOnForeground(() => refreshEntitlement().catch(() => {}), useIsOnline())
}
