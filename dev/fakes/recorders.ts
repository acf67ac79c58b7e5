// Fakes that only remember what the app asked of them.
import type {
  Browser,
  Clipboard,
  DownloadRequest,
  HapticEffect,
  Haptics,
  Links,
  ShareSheet,
  TokenStorage,
  Uploader,
  UploadRequest,
} from '@/services'

export class FakeTokenStorage implements TokenStorage {
  token: string | null = null

  getToken = async () => this.token

  setToken = async (token: string) => {
    this.token = token
  }

  clearToken = async () => {
    this.token = null
  }
}

export class FakeUploader implements Uploader {
  requests: UploadRequest[] = []

  constructor(public respond: (request: UploadRequest) => Promise<Response>) {}

  upload = (request: UploadRequest) => {
    this.requests.push(request)
    return this.respond(request)
  }
}

export class FakeBrowser implements Browser {
  openedUrls: string[] = []

  /** Gives the URL that the page redirects to. Null means that the user closed it. */
  getRedirectUrl: (url: string) => Promise<string | null> = async () => null

  openPage = (url: string) => {
    this.openedUrls.push(url)
    return this.getRedirectUrl(url)
  }
}

export class FakeShareSheet implements ShareSheet {
  sharedTexts: string[] = []
  sharedDownloads: DownloadRequest[] = []

  shareText = async (text: string) => {
    this.sharedTexts.push(text)
  }

  shareDownload = async (request: DownloadRequest) => {
    this.sharedDownloads.push(request)
  }
}

export class FakeClipboard implements Clipboard {
  text: string | null = null

  copyText = (text: string) => {
    this.text = text
  }
}

export class FakeHaptics implements Haptics {
  effects: HapticEffect[] = []

  trigger = (effect: HapticEffect) => {
    this.effects.push(effect)
  }
}

export class FakeLinks implements Links {
  openedUrls: string[] = []
  openedLocations: string[] = []
  hasOpenedSettings = false

  openUrl = async (url: string) => {
    this.openedUrls.push(url)
  }

  openMap = async (location: string) => {
    this.openedLocations.push(location)
  }

  openSettings = async () => {
    this.hasOpenedSettings = true
  }
}
