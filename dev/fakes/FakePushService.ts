import type { PushService } from '@/services'
import { createTapChannel } from '@/services/tapChannel'

import { FakePermission } from './FakePermission'

export class FakePushService extends FakePermission implements PushService {
  token: string | null = 'dev-push-token'
  isRegistered = false
  private taps = createTapChannel<string>()

  register = async () => {
    this.isRegistered = this.permission === 'granted'
    return this.isRegistered ? this.token : null
  }

  unregister = async () => {
    this.isRegistered = false
  }

  onOpen = this.taps.subscribe

  simulateTap(reviewId: string) {
    this.taps.emit(reviewId)
  }
}
