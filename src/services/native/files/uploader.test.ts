import { createLocalFile } from '../../../../dev/fakes'
import type { UploadRequest } from '../../types'
import { uploader } from './uploader'

const createXhr = () => ({
  status: 0,
  responseText: '',
  timeout: 0,
  upload: { onprogress: (_event: object) => {} },
  onload: () => {},
  onerror: () => {},
  ontimeout: () => {},
  onabort: () => {},
  open: jest.fn(),
  send: jest.fn(),
  setRequestHeader: jest.fn(),
  getResponseHeader: () => 'application/json',
  abort() {
    this.onabort()
  },
})

const startUpload = (overrides: Partial<UploadRequest> = {}) => {
  const xhr = createXhr()
  const append = jest.fn()
  Object.assign(globalThis, {
    XMLHttpRequest: jest.fn(() => xhr),
    FormData: jest.fn(() => ({ append })),
  })
  const response = uploader.upload({
    url: 'https://calendar.example.com/scan',
    headers: { Authorization: 'Bearer token' },
    fields: {},
    files: [createLocalFile()],
    timeoutMs: 60_000,
    ...overrides,
  })
  return { xhr, append, response }
}

test('each file is a part named "file", in order, before the text fields', () => {
  const files = [createLocalFile({ name: 'front.jpg' }), createLocalFile({ name: 'back.jpg' })]

  const { append } = startUpload({ files, fields: { kind: 'camera' } })

  expect(append.mock.calls).toEqual([
    ['file', { uri: 'file:///tmp/front.jpg', name: 'front.jpg', type: 'image/jpeg' }],
    ['file', { uri: 'file:///tmp/back.jpg', name: 'back.jpg', type: 'image/jpeg' }],
    ['kind', 'camera'],
  ])
})

test('the request has the given headers and timeout', () => {
  const { xhr } = startUpload()

  expect(xhr.setRequestHeader.mock.calls).toEqual([['Authorization', 'Bearer token']])
  expect(xhr.timeout).toBe(60_000)
})

test('progress is reported as a fraction', () => {
  const onProgress = jest.fn()
  const { xhr } = startUpload({ onProgress })

  xhr.upload.onprogress({ lengthComputable: true, loaded: 50, total: 200 })

  expect(onProgress).toHaveBeenCalledWith(0.25)
})

test('an error status resolves with its body', async () => {
  const { xhr, response } = startUpload()

  Object.assign(xhr, { status: 413, responseText: '{"code":"too_large"}' }).onload()

  expect((await response).status).toBe(413)
  expect(await (await response).json()).toEqual({ code: 'too_large' })
})

test.each([
  ['onerror', 'TypeError'],
  ['ontimeout', 'TimeoutError'],
] as const)('%s rejects with a %s', async (handler, name) => {
  const { xhr, response } = startUpload()

  xhr[handler]()

  await expect(response).rejects.toMatchObject({ name })
})

test('aborting the signal rejects with an AbortError', async () => {
  const controller = new AbortController()
  const { response } = startUpload({ signal: controller.signal })

  controller.abort()

  await expect(response).rejects.toMatchObject({ name: 'AbortError' })
})

test('nothing is sent when the signal is already aborted', async () => {
  const controller = new AbortController()
  controller.abort()

  const { xhr, response } = startUpload({ signal: controller.signal })

  await expect(response).rejects.toMatchObject({ name: 'AbortError' })
  expect(xhr.send).not.toHaveBeenCalled()
})
