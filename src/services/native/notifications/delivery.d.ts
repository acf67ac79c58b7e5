// Metro resolves `./delivery` to delivery.ios.ts or delivery.android.ts. Each imports a library
// that is linked on its own platform only.
import type { PollServices } from './pollReviews'

/** Sets up delivery at launch, and returns the function that `PushService.register` calls. */
export declare const createPushDelivery: (services: PollServices) => () => Promise<string | null>

export declare const stopPushDelivery: () => Promise<void>
