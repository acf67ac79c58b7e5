import { createConnectionStore } from '@/store/connectionStore'
import { createApiClient, REQUEST_TIMEOUT_MS } from './client'
import { OfflineError, UNEXPECTED_ERROR_MESSAGE } from './errors'

const createClient = (send: typeof fetch) => {
  const connectionStore = createConnectionStore()
  const onUnauthorized = jest.fn()
  const services = { apiBaseUrl: 'https://calendar.example.com', fetch: send }
  const client = createApiClient({ services, connectionStore, token: 'secret', onUnauthorized })
  return { ...client, connectionStore, onUnauthorized }
}

const respondWith = (status: number, body: string) => async () => new Response(body, { status })

afterEach(() => jest.useRealTimers())

test('a request carries the token', async () => {
  const send = jest.fn<Promise<Response>, [unknown]>(respondWith(200, '{}'))

  await createClient(send).api.GET('/me')

  const request = send.mock.calls[0]?.[0] as Request
  expect(request.headers.get('Authorization')).toBe('Bearer secret')
})

test("a refusal rejects with the server's code, message and fields", async () => {
  const body = { code: 'invalid', message: 'Enter a name', fields: { name: 'Enter a name' } }
  const { api } = createClient(respondWith(422, JSON.stringify(body)))

  await expect(api.GET('/me')).rejects.toMatchObject({ status: 422, ...body })
})

test("an error page that is not the API's is not shown to the user", async () => {
  const { api } = createClient(respondWith(500, '<h1>Traceback</h1>'))

  await expect(api.GET('/me')).rejects.toThrow(UNEXPECTED_ERROR_MESSAGE)
})

test('status 401 is reported', async () => {
  const { api, onUnauthorized } = createClient(respondWith(401, '{}'))

  await expect(api.GET('/me')).rejects.toMatchObject({ status: 401 })

  expect(onUnauthorized).toHaveBeenCalledTimes(1)
})

test.each([
  ['a network failure', () => Promise.reject(new TypeError('Network request failed'))],
  ['a proxy’s 502 page', respondWith(502, '<h1>Bad Gateway</h1>')],
])('%s marks the server unreachable', async (_name, send) => {
  const { api, connectionStore } = createClient(send)

  await expect(api.GET('/me')).rejects.toThrow(OfflineError)

  expect(connectionStore.getState().isServerReachable).toBe(false)
})

test('a request without a response times out', async () => {
  jest.useFakeTimers()
  const { api } = createClient(
    (_input, init) =>
      new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', reject)),
  )

  const failure = api.GET('/me').catch(error => error)
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS)

  expect(await failure).toBeInstanceOf(OfflineError)
})

test('an upload that the user cancels does not mark the server unreachable', async () => {
  const { sendRequest, connectionStore } = createClient(respondWith(200, '{}'))
  const abortError = Object.assign(new Error('Aborted'), { name: 'AbortError' })

  await expect(sendRequest(() => Promise.reject(abortError))).rejects.toBe(abortError)

  expect(connectionStore.getState().isServerReachable).toBe(true)
})
