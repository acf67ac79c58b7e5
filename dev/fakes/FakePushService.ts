import type { PushService } from '@/services'
import { createTapChannel } from '@/services/tapChannel'

import { FakePermission } from './FakePermission'

export class FakePushService extends FakePermission implements PushService {
  token: string | null = 'dev-push-token'
  private taps = createTapChannel<string>()

  register = async () => (this.permission === 'granted' ? this.token : null)

  onOpen = this.taps.subscribe

  simulateTap(reviewId: string) {
    this.taps.emit(reviewId)
  }
}
