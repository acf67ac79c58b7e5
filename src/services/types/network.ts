import type { LocalFile, RequestHeaders, Unsubscribe } from './common'

export interface UploadRequest {
  url: string
  headers: RequestHeaders
  /** Text parts of the multipart body. */
  fields: Record<string, string>
  /** Each is sent as a part named `file`, in order. */
  files: LocalFile[]
  timeoutMs: number
  /** Receives the fraction of the body sent so far, from 0 to 1. */
  onProgress?: (fraction: number) => void
  signal?: AbortSignal
}

export interface Uploader {
  /**
   * POSTs a multipart body. Like `fetch`, resolves for every HTTP status, and rejects when no
   * response arrives: with a `TypeError` for a network failure, or an error named `TimeoutError` or
   * `AbortError`.
   */
  upload(request: UploadRequest): Promise<Response>
}

export interface NetworkStatus {
  /** Reports whether the device has a connection: once soon after subscribing, then on changes. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe
}

export interface LoadedImage {
  /** An `<Image>` source that needs no headers. */
  uri: string
  /** Frees the local copy. Call it when the image is no longer displayed. */
  release(): void
}

export interface ImageLoader {
  /** Downloads an image that requires headers. Rejects on a network failure or a non-2xx status. */
  loadImage(url: string, headers: RequestHeaders): Promise<LoadedImage>
}
