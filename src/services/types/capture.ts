import type { ComponentType, Ref } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

import type { LocalFile, Permission } from './common'

export interface ViewfinderHandle {
  /** Takes a JPEG into a temporary file. Use `CaptureStorage` to keep it. */
  capture(): Promise<LocalFile>
}

export interface ViewfinderProps {
  ref?: Ref<ViewfinderHandle>
  /** The camera runs only while this is true. */
  isActive: boolean
  isTorchOn: boolean
  /** Called when `capture` becomes usable. */
  onReady?: (capabilities: { hasTorch: boolean }) => void
  /** Called when the device has no camera or the camera stops working. */
  onError?: (error: Error) => void
  style?: StyleProp<ViewStyle>
}

export interface Camera extends Permission {
  /** The live picture alone, with no controls. Mount it only once permission is granted. */
  Viewfinder: ComponentType<ViewfinderProps>
}

/** Each method resolves with null when the user cancels, and rejects if the file is unreadable. */
export interface FilePicker {
  /** One image from the photo library. Needs no permission. */
  pickPhoto(): Promise<LocalFile | null>
  /** One PDF or image from the system's file browser. */
  pickDocument(): Promise<LocalFile | null>
}

/**
 * Files that survive a restart. Persist the stored name, never a URI: iOS moves the app's
 * container on every update.
 */
export interface CaptureStorage {
  /** Copies `file` into the documents directory and resolves with its stored name. */
  saveFile(file: LocalFile): Promise<string>
  /** Resolves with null when no file has that name. */
  getFile(storedName: string): Promise<LocalFile | null>
  /** Does nothing when no file has that name. */
  deleteFile(storedName: string): Promise<void>
}
