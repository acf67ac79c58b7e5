import { createStore } from 'zustand'
import { persist } from 'zustand/middleware'

import type { PermissionStatus } from '@/services'

import type { BillingOutcome } from '../fakes'
import type { SceneName } from './standIns/scenes'

export interface PhoneSettings {
  isOffline: boolean
  cameraPermission: PermissionStatus
  notificationPermission: PermissionStatus
  cameraScene: SceneName
  billingOutcome: BillingOutcome
}

const DEFAULT_SETTINGS: PhoneSettings = {
  isOffline: false,
  cameraPermission: 'undetermined',
  notificationPermission: 'undetermined',
  cameraScene: 'flyer',
  billingOutcome: 'completed',
}

const STORAGE_KEY = 'preview-settings'

/** The simulated phone's state. It survives a reload, as a phone's survives an app restart. */
export const phoneSettings = createStore<PhoneSettings>()(
  persist(() => DEFAULT_SETTINGS, { name: STORAGE_KEY }),
)

// The workbench and the framed app are separate documents that share this state.
window.addEventListener('storage', event => {
  if (event.key === STORAGE_KEY) {
    phoneSettings.persist.rehydrate()
  }
})
