import { getData } from '@/api/client'
import { UserFacingError } from '@/api/errors'
import { useAction } from '@/api/useAction'
import { useResourceCache } from '@/api/useResourceCache'
import { useServices } from '@/services'

export type PurchaseKind = 'buy' | 'restore'

const FAILURE_MESSAGES: Record<PurchaseKind, string> = {
  buy: 'The purchase didn’t go through. Try again.',
  restore: 'Your purchases couldn’t be restored. Try again.',
}

const STILL_FREE_MESSAGES: Record<PurchaseKind, string> = {
  buy: 'Plus isn’t active yet. If you’ve paid, wait a moment and choose Restore purchases.',
  restore: 'Nothing to restore. This account has no Plus purchase.',
}

const BILLING_STATUS_MESSAGES = {
  cancelled: 'Cancelled. You haven’t been charged.',
  unavailable: 'Plus can’t be bought in the app. Ask whoever runs this service.',
}

export interface PurchaseOutcome {
  hasPlus: boolean
  message: string
}

interface Options {
  kind: PurchaseKind
  onOutcome: (outcome: PurchaseOutcome) => void
  /** Without it, a failure is shown as a toast. */
  onError?: (error: Error) => void
}

/** Buys or restores Plus. The server's answer decides the tier, never the billing service's. */
export const usePurchase = ({ kind, onOutcome, onError }: Options) => {
  const { billing, haptics } = useServices()
  const { setData } = useResourceCache()

  return useAction({
    perform: async (api): Promise<PurchaseOutcome> => {
      const result = await billing[kind]().catch(() => {
        throw new UserFacingError(FAILURE_MESSAGES[kind])
      })
      if (result.status !== 'completed') {
        return { hasPlus: false, message: BILLING_STATUS_MESSAGES[result.status] }
      }
      const body = { receipt: result.receipt }
      const me = await getData(api.POST('/entitlement/refresh', { body }))
      setData(['me'], me)
      const hasPlus = me.tier === 'plus'
      return { hasPlus, message: hasPlus ? 'Plus is active' : STILL_FREE_MESSAGES[kind] }
    },
    onSuccess: outcome => {
      haptics.trigger(outcome.hasPlus ? 'success' : 'warning')
      onOutcome(outcome)
    },
    onError,
    errorDisplay: onError ? 'inline' : 'toast',
    // Plus reactivates held calendars and gives co-owners their editing back.
    invalidates: ['calendars', 'events', 'members', 'reviews'],
  })
}
