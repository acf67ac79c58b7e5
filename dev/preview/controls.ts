import { createNavigationContainerRef } from '@react-navigation/native'

import type { RootStackParamList } from '@/navigation/types'
import type { EventAlertTarget } from '@/services'

import { createDevApi } from '../devApi'
import { EXPIRED_RECEIPT, PLUS_RECEIPT } from '../fakes'
import type { PreviewServices } from './services'
import { type PhoneSettings, phoneSettings } from './settings'

/** React Native Web reports these events as `AppState` changing to "background", then "active". */
const returnToForeground = () => {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true })
  document.dispatchEvent(new Event('visibilitychange'))
  Reflect.deleteProperty(document, 'visibilityState')
  document.dispatchEvent(new Event('visibilitychange'))
}

/** What happens around the app on a real phone. The workbench and Playwright both use these. */
export const createControls = (services: PreviewServices) => {
  const devApi = createDevApi(services)

  return {
    navigation: createNavigationContainerRef<RootStackParamList>(),
    listSamples: devApi.listSamples,
    forwardSample: devApi.sendSample,
    listPushes: devApi.listPushes,
    returnToForeground,
    isSignedIn: async () => (await services.tokenStorage.getToken()) !== null,
    configure: (changes: Partial<PhoneSettings>) => {
      phoneSettings.setState(changes)
      returnToForeground()
    },
    setTier: async (tier: 'free' | 'plus') => {
      services.billing.receipt = tier === 'plus' ? PLUS_RECEIPT : EXPIRED_RECEIPT
      await devApi.refreshEntitlement(services.billing.receipt)
      returnToForeground()
    },
    tapPush: (reviewId: string) => services.push.simulateTap(reviewId),
    listEventAlerts: () => services.eventAlerts.scheduled,
    tapEventAlert: (target: EventAlertTarget) => services.eventAlerts.simulateTap(target),
    redirectBrowser: services.browser.redirect,
    getClipboardText: () => services.clipboard.text,
  }
}

export type PreviewControls = ReturnType<typeof createControls>

declare global {
  interface Window {
    /** Set in the document that runs the app. */
    preview: PreviewControls
  }
}
