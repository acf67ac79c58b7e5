import type { EventAlert, EventAlerts, EventAlertTarget } from '@/services'
import { createTapChannel } from '@/services/tapChannel'

export class FakeEventAlerts implements EventAlerts {
  scheduled: EventAlert[] = []
  private taps = createTapChannel<EventAlertTarget>()

  replaceAll = async (alerts: EventAlert[]) => {
    this.scheduled = alerts
  }

  onOpen = this.taps.subscribe

  simulateTap(target: EventAlertTarget) {
    this.taps.emit(target)
  }
}
