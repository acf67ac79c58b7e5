export { createFakeServices, type FakeServices } from './createFakeServices'
export { type BillingOutcome, EXPIRED_RECEIPT, FakeBilling, PLUS_RECEIPT } from './FakeBilling'
export { FakePushService } from './FakePushService'
export { createLocalFile } from './files'
