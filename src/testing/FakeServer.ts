import type { paths } from '@/api/schema'
import type { Schemas } from '@/types/api'

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete'

/** Each operation of the API, by a name such as "GET /me". */
type Operations = {
  [
    Entry in {
      [Path in keyof paths]: {
        [M in Method]: paths[Path][M] extends { responses: unknown }
          ? { route: `${Uppercase<M>} ${Path}`; operation: paths[Path][M] }
          : never
      }[Method]
    }[keyof paths] as Entry['route']
  ]: Entry['operation']
}

export type Route = keyof Operations

type JsonOf<Holder> = Holder extends { content: { 'application/json': infer Json } } ? Json : never

type RequestBody<R extends Route> = Operations[R] extends { requestBody?: infer Holder }
  ? JsonOf<Holder>
  : never

type ResponseBody<R extends Route> = Operations[R] extends {
  responses: { 200: infer Holder } | { 201: infer Holder }
}
  ? JsonOf<Holder>
  : void

export interface ReceivedRequest<R extends Route = Route> {
  route: R
  params: Record<string, string>
  query: Record<string, string>
  headers: Headers
  body: RequestBody<R>
}

/** A `Response` is sent as it is: see `createErrorResponse`. */
type Reply<R extends Route> = ResponseBody<R> | Response
type Handler<R extends Route> = (request: ReceivedRequest<R>) => Reply<R> | Promise<Reply<R>>

export const createErrorResponse = (status: number, body: Partial<Schemas['ErrorResponse']> = {}) =>
  new Response(JSON.stringify({ code: 'error', message: 'Request failed', ...body }), { status })

/** "GET /events/{event_id}" matches "GET /events/1", with the group `event_id`. */
const createRoutePattern = (route: string) =>
  new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`)

/** Answers the app's requests. Routes and replies are checked against the generated schema. */
export class FakeServer {
  /** While false, requests fail as they do when the server is down. */
  isReachable = true
  /** A request with this token is refused with 401. */
  expiredToken: string | null = null
  private handlers = new Map<Route, (request: never) => unknown>()
  private requests: ReceivedRequest[] = []

  /** Sets or replaces the reply to `route`. Omit `reply` for a route that answers 204. */
  on<R extends Route>(route: R, reply?: Reply<R> | Handler<R>) {
    this.handlers.set(route, typeof reply === 'function' ? reply : () => reply)
    return this
  }

  getRequests<R extends Route>(route: R) {
    return this.requests.filter(request => request.route === route) as ReceivedRequest<R>[]
  }

  fetch = async (request: Request): Promise<Response> => {
    if (!this.isReachable) {
      throw new TypeError('Network request failed')
    }
    if (request.headers.get('Authorization') === `Bearer ${this.expiredToken}`) {
      return createErrorResponse(401)
    }
    const url = new URL(request.url)
    const target = `${request.method} ${url.pathname}`
    const entry = [...this.handlers].find(([route]) => createRoutePattern(route).test(target))
    if (!entry) {
      return createErrorResponse(501, { message: `FakeServer has no reply for ${target}` })
    }

    const [route, handler] = entry
    const bodyText = await request.text()
    const receivedRequest = {
      route,
      params: { ...createRoutePattern(route).exec(target)?.groups },
      query: Object.fromEntries(url.searchParams),
      headers: request.headers,
      body: bodyText ? JSON.parse(bodyText) : undefined,
    }
    this.requests.push(receivedRequest)

    const reply = await handler(receivedRequest as never)
    if (reply instanceof Response) {
      return reply.clone()
    }
    return reply === undefined
      ? new Response(null, { status: 204 })
      : new Response(JSON.stringify(reply))
  }
}
