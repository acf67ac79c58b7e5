// The debug entry point: the phone's own services, with fake purchases and pushes.
import { DevSettings } from 'react-native'

import { createNativeServices, registerApp } from '@/services/native'

import { App } from '../App'
import { createDevPushService } from './createDevPushService'
import { createDevApi } from './devApi'
import { FakeBilling } from './fakes'

const services = createNativeServices(process.env.API_BASE_URL ?? 'http://127.0.0.1:8000')

// The permission stays real, because event alerts need it.
const push = createDevPushService(services.push, services.tokenStorage)

DevSettings.addMenuItem('Tap the latest push', async () => {
  const [latestPush] = await createDevApi(services).listPushes()
  if (latestPush) {
    push.simulateTap(latestPush.reviewId)
  }
})

registerApp(App, { ...services, billing: new FakeBilling(), push })
