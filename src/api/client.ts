import createClient, { type Client } from 'openapi-fetch'
import type { RequestHeaders, Services } from '@/services'
import type { ConnectionStore } from '@/store/connectionStore'
import type { Schemas } from '@/types/api'
import { ApiError, OfflineError, UNEXPECTED_ERROR_MESSAGE } from './errors'
import type { paths } from './schema'

export const REQUEST_TIMEOUT_MS = 15_000

/** What a reverse proxy answers while the server behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504]

/** Each method rejects with ApiError or OfflineError unless the response is a success. */
export type Api = Client<paths>

export interface ApiClient {
  api: Api
  /** For requests that a service makes: uploads, downloads and images. */
  authHeaders: RequestHeaders
  /** Gives a request that `api` cannot make, such as an upload, the same failure handling. */
  sendRequest: (send: () => Promise<Response>) => Promise<Response>
}

interface Options {
  services: Pick<Services, 'apiBaseUrl' | 'fetch'>
  connectionStore: ConnectionStore
  token?: string
  onUnauthorized?: () => void
}

/** Resolves with null when the body is not the API's own, such as a proxy's error page. */
const readErrorBody = async (response: Response): Promise<Schemas['ErrorResponse'] | null> => {
  const body = await response.json().catch(() => null)
  return typeof body?.code === 'string' && typeof body.message === 'string' ? body : null
}

const fetchWithTimeout = async (services: Options['services'], request: Request) => {
  const controller = new AbortController()
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS)
  try {
    return await services.fetch(request, { signal: controller.signal })
  } catch (error) {
    throw controller.signal.aborted
      ? new Error(`${request.url} exceeded REQUEST_TIMEOUT_MS=${REQUEST_TIMEOUT_MS}`)
      : error
  } finally {
    clearTimeout(timer)
  }
}

export const createApiClient = (options: Options): ApiClient => {
  const { services, connectionStore, token, onUnauthorized } = options
  const authHeaders: RequestHeaders = token ? { Authorization: `Bearer ${token}` } : {}

  const reportUnreachable = () => {
    connectionStore.setState({ isServerReachable: false })
    return new OfflineError()
  }

  const sendRequest: ApiClient['sendRequest'] = async send => {
    const response = await send().catch((error: Error) => {
      throw error.name === 'AbortError' ? error : reportUnreachable()
    })
    const errorBody = response.ok ? null : await readErrorBody(response)
    if (!errorBody && GATEWAY_STATUSES.includes(response.status)) {
      throw reportUnreachable()
    }
    connectionStore.setState({ isServerReachable: true })
    if (response.ok) {
      return response
    }
    if (response.status === 401) {
      onUnauthorized?.()
    }
    throw new ApiError(
      response.status,
      errorBody ?? { code: 'unexpected_response', message: UNEXPECTED_ERROR_MESSAGE },
    )
  }

  const api = createClient<paths>({
    baseUrl: services.apiBaseUrl,
    headers: authHeaders,
    fetch: request => sendRequest(() => fetchWithTimeout(services, request)),
  })
  return { api, authHeaders, sendRequest }
}

/** Resolves with the body of a response from `Api`. */
export const getData = async <Data>(request: Promise<{ data?: Data }>): Promise<Data> => {
  const { data } = await request
  if (data === undefined) {
    throw new Error('getData requires a response with a body')
  }
  return data
}
