import { test as baseTest, expect } from '@playwright/test'

import { App } from './App'

export const test = baseTest.extend<{ app: App; secondApp: App }>({
  app: async ({ page }, provide) => {
    await provide(new App(page))
    expect(await page.pageErrors(), 'uncaught errors in the app').toEqual([])
  },
  /** The app on another phone. */
  secondApp: async ({ browser }, provide) => {
    const context = await browser.newContext()
    await provide(new App(await context.newPage()))
    await context.close()
  },
})

export { expect }
