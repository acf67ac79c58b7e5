import { join } from 'node:path'

import type { PlaywrightTestConfig } from '@playwright/test'

import { getServerCommand } from '../../dev/stack/processes'
import { findChromium, LOCALE, previewUrl, settings, stackEnvironment, TIME_ZONE } from './settings'

export const PROJECT_DIRECTORY = join(__dirname, '../..')

const VITE_OPTIONS = '--config dev/preview/vite.config.mts --logLevel error'

// Dates in tests are computed in this zone, whatever the machine's is.
process.env.TZ = TIME_ZONE

/** Playwright starts these in order, and signals each one's process group when the run ends. */
const listServers = (isSeeded: boolean) =>
  [
    {
      name: 'api',
      command: ['drop', isSeeded ? 'prepare' : 'prepare --no-seed', 'api']
        .map(getServerCommand)
        .join(' && '),
      port: settings.apiPort,
    },
    { name: 'worker', command: getServerCommand('worker') },
    { name: 'smtp', command: getServerCommand('smtp'), port: settings.smtpPort },
    {
      name: 'preview',
      command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS}`,
      port: settings.previewPort,
    },
  ].map(server => ({
    ...server,
    cwd: PROJECT_DIRECTORY,
    // Seeded accounts take the server's zone. Otherwise it differs from theirs, as in production.
    env: { ...stackEnvironment, TZ: isSeeded ? TIME_ZONE : 'UTC' },
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 } as const,
  }))

/** What the tests and the screenshots share: a stack of their own, and a phone-sized Chromium. */
export const createConfig = ({ isSeeded }: { isSeeded: boolean }): PlaywrightTestConfig => ({
  webServer: listServers(isSeeded),
  outputDir: join(PROJECT_DIRECTORY, 'test-results', String(settings.apiPort)),
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  // Timeouts only bound a failure, so they allow for a heavily loaded machine.
  timeout: 240_000,
  expect: { timeout: 60_000 },
  use: {
    baseURL: previewUrl,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: LOCALE,
    timezoneId: TIME_ZONE,
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
})
