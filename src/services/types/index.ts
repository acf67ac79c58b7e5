import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import type { ComponentType } from 'react'

import type { Billing, Browser, Crypto, TokenStorage } from './account'
import type { Camera, CaptureStorage, FilePicker } from './capture'
import type { ImageLoader, NetworkStatus, Uploader } from './network'
import type { EventAlerts, PushService } from './notifications'
import type {
  Clipboard,
  DateTimePickerProps,
  DeviceSettings,
  Dialogs,
  Haptics,
  Links,
  ShareSheet,
} from './system'

export type * from './account'
export type * from './capture'
export type * from './common'
export type * from './network'
export type * from './notifications'
export type * from './system'

/** Everything the app needs from the device. An entry point builds it and passes it to `App`. */
export interface Services {
  /** The server's address, without a trailing slash. */
  apiBaseUrl: string
  fetch: typeof fetch
  uploader: Uploader
  network: NetworkStatus
  imageLoader: ImageLoader

  tokenStorage: TokenStorage
  billing: Billing
  browser: Browser
  crypto: Crypto

  push: PushService
  eventAlerts: EventAlerts

  camera: Camera
  filePicker: FilePicker
  captureStorage: CaptureStorage

  dialogs: Dialogs
  /** A pill that shows the value and opens the platform's picker. */
  DateTimePicker: ComponentType<DateTimePickerProps>
  /** Replaces the platform's navigation bar. Phones leave it out. */
  renderHeader?: NativeStackNavigationOptions['header']
  shareSheet: ShareSheet
  clipboard: Clipboard
  haptics: Haptics
  links: Links
  device: DeviceSettings
}
