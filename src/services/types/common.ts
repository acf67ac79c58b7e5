export type Unsubscribe = () => void

/** `denied` means that the system will not prompt again: only its Settings app can grant access. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied'

export interface Permission {
  getPermission(): Promise<PermissionStatus>
  /** Shows the system prompt if it is still available, and resolves with `granted` or `denied`. */
  requestPermission(): Promise<PermissionStatus>
}

export interface LocalFile {
  /** Usable as an `<Image>` source and as an upload part. */
  uri: string
  name: string
  mimeType: string
  /** Size in bytes, or null when the source does not report it. */
  byteCount: number | null
}

export type RequestHeaders = Record<string, string>
