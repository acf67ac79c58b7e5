import type { Action } from '@/api/useAction'
import { type ConfirmOptions, useServices } from '@/services'
import { useOnlineGuard } from './useOnlineGuard'

/** Returns a press handler that asks before it runs a destructive action. */
export const useConfirmedAction = (action: Action<void>, options: ConfirmOptions) => {
  const { dialogs } = useServices()
  const guardOnline = useOnlineGuard()
  return guardOnline(async () => {
    if (await dialogs.confirm({ isDestructive: true, ...options })) {
      await action.run()
    }
  })
}
