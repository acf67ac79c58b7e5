import type { Billing, BillingResult } from '@/services'

/** The receipts that the dev server's `FakeEntitlementVerifier` accepts. */
export const PLUS_RECEIPT = 'dev-plus'
export const EXPIRED_RECEIPT = 'dev-expired'

export type BillingOutcome = BillingResult['status'] | 'failed'

export class FakeBilling implements Billing {
  receipt: string | null = null
  /** How `buy` and `restore` end. `failed` makes them reject. */
  outcome: BillingOutcome = 'completed'

  getEntitlement = async () => ({ receipt: this.receipt })

  buy = async () => {
    if (this.outcome === 'completed') {
      this.receipt = PLUS_RECEIPT
    }
    return this.getResult()
  }

  restore = async () => this.getResult()

  private getResult(): BillingResult {
    if (this.outcome === 'failed') {
      throw new Error('FakeBilling has outcome=failed')
    }
    return this.outcome === 'completed'
      ? { status: 'completed', receipt: this.receipt }
      : { status: this.outcome }
  }
}
