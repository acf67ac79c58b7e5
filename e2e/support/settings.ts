import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

import { readSettings, toEnvironment } from '../../dev/stack/settings'

/** The zone of the tests, the browser and the accounts: never UTC, and with clock changes. */
export const TIME_ZONE = 'Australia/Sydney'
export const LOCALE = 'en-GB'

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

const {
  DATABASE_URL = 'postgresql://127.0.0.1/letter_calendar',
  REDIS_URL = 'redis://127.0.0.1:6379/0',
  E2E_REDIS_INDEX = '14',
  E2E_FIRST_PORT = '8700',
  CHROMIUM_PATH,
  PATH = '',
} = process.env

export const settings = readSettings({
  API_PORT: E2E_FIRST_PORT,
  SMTP_PORT: String(Number(E2E_FIRST_PORT) + 1),
  PREVIEW_PORT: String(Number(E2E_FIRST_PORT) + 2),
})

export const previewUrl = `http://${settings.host}:${settings.previewPort}`

const replacePath = (url: string, pathname: string) =>
  Object.assign(new URL(url), { pathname }).href

const databaseName = `${new URL(DATABASE_URL).pathname.slice(1)}_e2e`

/** Every run empties these three stores, so none of them may be the dev stack's. */
export const stackEnvironment = {
  ...toEnvironment(settings),
  DATABASE_URL: replacePath(DATABASE_URL, databaseName),
  REDIS_URL: replacePath(REDIS_URL, E2E_REDIS_INDEX),
  MEDIA_STORAGE_URL: `var/media/${databaseName}`,
  SMTP_HOST: settings.host,
}

export const findChromium = () => {
  const candidates = CHROMIUM_NAMES.flatMap(name =>
    PATH.split(delimiter).map(directory => join(directory, name)),
  )
  const path = CHROMIUM_PATH ?? candidates.find(candidate => existsSync(candidate))
  if (!path) {
    throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH.`)
  }
  return path
}
