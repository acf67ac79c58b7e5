import 'react-native-get-random-values'

import Clipboard from '@react-native-clipboard/clipboard'

import { crypto } from '../crypto'
import type { Services } from '../types'
import { createBilling } from './billing'
import { browser } from './browser'
import { camera } from './camera'
import { DateTimePicker } from './DateTimePicker'
import { device } from './device'
import { dialogs } from './dialogs'
import { captureStorage } from './files/captureStorage'
import { clearDownloads, imageLoader } from './files/downloads'
import { filePicker } from './files/filePicker'
import { shareSheet } from './files/shareSheet'
import { uploader } from './files/uploader'
import { haptics } from './haptics'
import { links } from './links'
import { createNetworkStatus } from './network'
import { createNotificationServices } from './notifications'
import { tokenStorage } from './tokenStorage'

export { registerApp } from './registerApp'

/** Call once, at the top level of the entry point: background tasks run without rendering. */
export const createNativeServices = (serverUrl: string): Services => {
  const apiBaseUrl = serverUrl.replace(/\/+$/, '')
  clearDownloads().catch(console.warn)

  return {
    apiBaseUrl,
    fetch,
    uploader,
    network: createNetworkStatus(apiBaseUrl),
    imageLoader,
    tokenStorage,
    billing: createBilling({ apiBaseUrl, fetch, browser }),
    browser,
    crypto,
    ...createNotificationServices({ apiBaseUrl, fetch, tokenStorage }),
    camera,
    filePicker,
    captureStorage,
    dialogs,
    DateTimePicker,
    shareSheet,
    clipboard: { copyText: text => Clipboard.setString(text) },
    haptics,
    links,
    device,
  }
}
