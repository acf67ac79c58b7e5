import { createElement } from 'react'

import type { Services, TokenStorage } from '@/services'

import { createDevPushService } from '../createDevPushService'
import { createFakeServices } from '../fakes'
import { phoneSettings } from './settings'
import { DateTimePicker } from './standIns/DateTimePicker'
import { device } from './standIns/device'
import { captureStorage, filePicker, loadImage, upload } from './standIns/files'
import { createPermission } from './standIns/permission'
import { StackHeader } from './standIns/StackHeader'
import { createBrowser, createClipboard, createLinks, createShareSheet } from './standIns/system'
import { Viewfinder } from './standIns/Viewfinder'

const TOKEN_KEY = 'preview-token'

export const createPreviewServices = () => {
  const fakes = createFakeServices({
    apiBaseUrl: import.meta.env.PUBLIC_URL,
    fetch: request => window.fetch(request),
  })
  const { billing, dialogs, network } = fakes

  const applySettings = () => {
    const { isOffline, billingOutcome } = phoneSettings.getState()
    const isConnected = navigator.onLine && !isOffline
    billing.outcome = billingOutcome
    if (isConnected !== network.isConnected) {
      network.setConnected(isConnected)
    }
  }
  applySettings()
  phoneSettings.subscribe(applySettings)
  window.addEventListener('online', applySettings)
  window.addEventListener('offline', applySettings)

  const tokenStorage: TokenStorage = {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async token => localStorage.setItem(TOKEN_KEY, token),
    clearToken: async () => {
      localStorage.removeItem(TOKEN_KEY)
      // One account's purchase must not change the tier of the next test login.
      billing.receipt = null
    },
  }
  const clipboard = createClipboard()

  return {
    ...fakes,
    uploader: { upload: network.requireConnection(upload) },
    imageLoader: { loadImage: network.requireConnection(loadImage) },
    tokenStorage,
    browser: createBrowser(dialogs),
    push: createDevPushService(createPermission('notificationPermission', dialogs), tokenStorage),
    camera: { ...createPermission('cameraPermission', dialogs), Viewfinder },
    filePicker,
    captureStorage,
    DateTimePicker,
    renderHeader: props => createElement(StackHeader, props),
    shareSheet: createShareSheet(dialogs, clipboard, fakes.fetch),
    clipboard,
    links: createLinks(dialogs),
    device,
  } satisfies Services
}

export type PreviewServices = ReturnType<typeof createPreviewServices>
