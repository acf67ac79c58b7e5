import { basename, join } from 'node:path'

import type { Locator, Page } from '@playwright/test'

import { PROJECT_DIRECTORY } from '../../support/createConfig'
import { expect, test as appTest } from '../../support/fixtures'

/** Longer than the app's longest transition. */
const TRANSITION_MS = 500

/** Saves the screen in light and dark, once `landmark` is visible and nothing is loading. */
type Capture = (state: string, landmark: Locator, options?: { isLoading: true }) => Promise<void>

export const waitUntilLoaded = async (page: Page) => {
  // A page image starts loading only after its view is measured, which happens on a timer.
  await page.clock.runFor(TRANSITION_MS)
  await expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0)
  await expect(page.getByRole('button').and(page.locator('[aria-busy="true"]'))).toHaveCount(0)
  await page.waitForFunction(() => [...document.images].every(image => image.complete))
}

/** Finishes transitions, then stops the page's timers, so that a toast outlasts both captures. */
const pauseClock = async ({ clock }: Page) => {
  const now = new Date()
  await clock.setFixedTime(now)
  await clock.pauseAt(now)
  await clock.setSystemTime(now)
  await clock.runFor(TRANSITION_MS)
}

const setColorScheme = async (page: Page, colorScheme: 'light' | 'dark') => {
  await page.emulateMedia({ colorScheme })
  await page.waitForFunction(
    name => matchMedia(`(prefers-color-scheme: ${name})`).matches,
    colorScheme,
  )
}

export const test = appTest.extend<{ capture: Capture }>({
  capture: async ({ page }, provide, { file, project }) => {
    const feature = basename(file, '.scenarios.ts')
    const directory = join(PROJECT_DIRECTORY, 'screenshots', project.name)
    await page.clock.install()

    await provide(async (state, landmark, options) => {
      await expect(landmark.first()).toBeVisible()
      if (!options?.isLoading) {
        await waitUntilLoaded(page)
      }
      await pauseClock(page)
      for (const colorScheme of ['dark', 'light'] as const) {
        await setColorScheme(page, colorScheme)
        await page.screenshot({ path: join(directory, `${feature}-${state}-${colorScheme}.png`) })
      }
      await page.clock.resume()
    })
    // The app keeps polling, so an intercepted request may be in flight when the page closes.
    await page.unrouteAll({ behavior: 'ignoreErrors' })
  },
})

export { expect }
