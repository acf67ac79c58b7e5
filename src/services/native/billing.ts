import type { components } from '@/api/schema'

import { fetchOrThrow } from '../fetchOrThrow'
import type { Billing, Services } from '../types'

/**
 * Sells Plus on the operator's checkout page. The operator records the purchase on the server, so
 * the phone never has a receipt, and refreshing the entitlement shows whether the user paid.
 */
export const createBilling = ({
  apiBaseUrl,
  fetch,
  browser,
}: Pick<Services, 'apiBaseUrl' | 'fetch' | 'browser'>): Billing => ({
  getEntitlement: async () => ({ receipt: null }),

  async buy() {
    const response = await fetchOrThrow(fetch, `${apiBaseUrl}/config`)
    const { checkoutUrl } = (await response.json()) as components['schemas']['ClientConfig']
    if (!checkoutUrl) {
      return { status: 'unavailable' }
    }
    await browser.openPage(checkoutUrl)
    return { status: 'completed', receipt: null }
  },

  restore: async () => ({ status: 'completed', receipt: null }),
})
