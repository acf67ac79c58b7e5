import type { Page, Route } from '@playwright/test'

import { settings } from '../../support/settings'

type Handler = (route: Route) => Promise<void>

/** `path` is a glob under the API's address. Resolves with a function that ends the interception. */
const intercept = async (page: Page, path: string, handler: Handler) => {
  const url = settings.publicUrl + path
  await page.route(url, handler)
  return () => page.unroute(url, handler)
}

export const failWithServerError: Handler = route => route.fulfill({ status: 500 })

export const failRequests = (page: Page, path: string) => intercept(page, path, failWithServerError)

export const disconnectRequests = (page: Page, path: string) =>
  intercept(page, path, route => route.abort())

/** Leaves requests unanswered. The returned function answers them; by default, the server does. */
export const stallRequests = async (page: Page, path: string) => {
  const stalledRoutes: Route[] = []
  const stopIntercepting = await intercept(page, path, async route => {
    stalledRoutes.push(route)
  })
  return async (answer: Handler = route => route.continue()) => {
    await Promise.all(stalledRoutes.map(answer))
    await stopIntercepting()
  }
}

/** Replaces fields of the server's JSON response. */
export const overrideFields = (page: Page, path: string, fields: object) =>
  intercept(page, path, async route => {
    const response = await route.fetch()
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } })
  })
