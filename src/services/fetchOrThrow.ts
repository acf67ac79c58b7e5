import type { RequestHeaders, Services } from './types'

/** GETs `url`, and rejects unless the status is 2xx. */
export const fetchOrThrow = async (
  fetch: Services['fetch'],
  url: string,
  headers: RequestHeaders = {},
): Promise<Response> => {
  const response = await fetch(url, { headers })
  if (!response.ok) {
    throw new Error(`GET ${url} failed with status=${response.status}`)
  }
  return response
}
