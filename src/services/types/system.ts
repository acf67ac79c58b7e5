import type { RequestHeaders } from './common'

export interface ConfirmOptions {
  title: string
  message?: string
  confirmLabel: string
  /** Defaults to "Cancel". */
  cancelLabel?: string
  isDestructive?: boolean
}

export interface MessageOptions {
  title: string
  message?: string
}

export interface MenuAction<Key extends string = string> {
  key: Key
  label: string
  isDestructive?: boolean
  isDisabled?: boolean
}

export interface MenuOptions<Key extends string = string> {
  title?: string
  message?: string
  actions: MenuAction<Key>[]
}

export interface Dialogs {
  /** Resolves with true only if the user chooses `confirmLabel`. */
  confirm(options: ConfirmOptions): Promise<boolean>
  /** Shows an alert with an OK button, and resolves when it is dismissed. */
  showMessage(options: MessageOptions): Promise<void>
  /** Resolves with the chosen action's key, or null when cancelled. Cancel is added for you. */
  showMenu<Key extends string>(options: MenuOptions<Key>): Promise<Key | null>
}

export interface DateTimePickerProps {
  /** `date` keeps the time of day of `value`; `time` keeps its date. Both use the device's zone. */
  mode: 'date' | 'time'
  value: Date
  onChange: (value: Date) => void
  /** Such as "Start date". */
  accessibilityLabel: string
  minimumDate?: Date
  isDisabled?: boolean
  /** Marks a value that an update changes. */
  isHighlighted?: boolean
}

export interface DownloadRequest {
  url: string
  headers: RequestHeaders
  fileName: string
  mimeType: string
}

/** Dismissing the sheet is not an error. */
export interface ShareSheet {
  shareText(text: string): Promise<void>
  /** Downloads a file and offers it. Rejects on a network failure or a non-2xx status. */
  shareDownload(request: DownloadRequest): Promise<void>
}

export interface Clipboard {
  copyText(text: string): void
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning' | 'error'

export interface Haptics {
  trigger(effect: HapticEffect): void
}

/** Each method leaves the app, and rejects when no installed app can handle the request. */
export interface Links {
  openUrl(url: string): Promise<void>
  /** Searches for `location` in the phone's maps app. */
  openMap(location: string): Promise<void>
  /** Opens this app's page in the system's settings. */
  openSettings(): Promise<void>
}

/** 0 is Sunday, as in `Date.getDay` and date-fns. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6

export interface DeviceSettings {
  /** An IANA name, such as "Europe/London". */
  getTimeZone(): string
  /** A BCP 47 language and region, such as "en-GB". */
  getLocale(): string
  uses24HourClock(): boolean
  getFirstWeekday(): Weekday
}
