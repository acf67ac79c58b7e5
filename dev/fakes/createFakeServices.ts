import type { DeviceSettings, ImageLoader, Services } from '@/services'
import { crypto } from '@/services/crypto'

import { FakeBilling } from './FakeBilling'
import { FakeCamera } from './FakeCamera'
import { FakeDateTimePicker } from './FakeDateTimePicker'
import { FakeDialogs } from './FakeDialogs'
import { FakeEventAlerts } from './FakeEventAlerts'
import { FakeNetwork } from './FakeNetwork'
import { FakePushService } from './FakePushService'
import { FakeCaptureStorage, FakeFilePicker } from './files'
import {
  FakeBrowser,
  FakeClipboard,
  FakeHaptics,
  FakeLinks,
  FakeShareSheet,
  FakeTokenStorage,
  FakeUploader,
} from './recorders'

interface Options {
  apiBaseUrl?: string
  /** Answers every request, including uploads, which arrive as a POST with a JSON body. */
  fetch?: (request: Request) => Promise<Response>
}

const rejectRequest = async (request: Request): Promise<Response> => {
  throw new Error(`createFakeServices has no fetch option to answer url=${request.url}`)
}

/** In-memory services. Requests fail while `network.isConnected` is false. */
export const createFakeServices = ({
  apiBaseUrl = 'https://calendar.example.com',
  fetch: respond = rejectRequest,
}: Options = {}) => {
  const network = new FakeNetwork()
  const fetch: Services['fetch'] = network.requireConnection(
    (input: RequestInfo | URL, init?: RequestInit) =>
      respond(input instanceof Request && !init ? input : new Request(input as RequestInfo, init)),
  )
  const uploader = new FakeUploader(({ url, headers, fields, files }) =>
    fetch(url, { method: 'POST', headers, body: JSON.stringify({ ...fields, files }) }),
  )
  const imageLoader: ImageLoader = {
    loadImage: network.requireConnection(async url => ({ uri: url, release: () => {} })),
  }
  const device: DeviceSettings = {
    getTimeZone: () => 'Europe/London',
    getLocale: () => 'en-GB',
    uses24HourClock: () => false,
    getFirstWeekday: () => 1,
  }

  return {
    apiBaseUrl,
    fetch,
    uploader,
    network,
    imageLoader,
    tokenStorage: new FakeTokenStorage(),
    billing: new FakeBilling(),
    browser: new FakeBrowser(),
    crypto,
    push: new FakePushService(),
    eventAlerts: new FakeEventAlerts(),
    camera: new FakeCamera(),
    filePicker: new FakeFilePicker(),
    captureStorage: new FakeCaptureStorage(),
    dialogs: new FakeDialogs(),
    DateTimePicker: FakeDateTimePicker,
    shareSheet: new FakeShareSheet(),
    clipboard: new FakeClipboard(),
    haptics: new FakeHaptics(),
    links: new FakeLinks(),
    device,
  } satisfies Services
}

export type FakeServices = ReturnType<typeof createFakeServices>
