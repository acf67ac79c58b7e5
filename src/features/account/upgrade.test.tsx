import { screen, waitFor } from '@testing-library/react-native'
import {
  createDeferred,
  createFreeMe,
  createMe,
  createTestApp,
  pressButton,
  returnToForeground,
} from '@/testing'
import { PLUS_RECEIPT } from '../../../dev/fakes'

/** A Free account, which the server moves to Plus for a valid receipt. */
const createFreeApp = () => {
  const app = createTestApp({ me: createFreeMe() })
  app.server.on('POST /entitlement/refresh', ({ body }) => {
    const me = body.receipt === PLUS_RECEIPT ? createMe() : app.me
    app.server.on('GET /me', me)
    return me
  })
  return app
}

const openUpgrade = async () => {
  const app = createFreeApp()
  await app.launch()
  await app.navigate('Upgrade', { reason: 'calendars' })
  await screen.findByRole('button', { name: 'Buy Plus' })
  return app
}

test('Upgrade names the reason that led to it', async () => {
  await openUpgrade()

  expect(screen.getByText(/Free includes one calendar/)).toBeOnTheScreen()
})

test('buying shows success', async () => {
  await openUpgrade()

  await pressButton('Buy Plus')

  expect(await screen.findByRole('heading', { name: 'You have Plus' })).toBeOnTheScreen()
})

test('buying reloads the calendars, so held ones become active', async () => {
  const app = await openUpgrade()
  const getLoadCount = () => app.server.getRequests('GET /calendars').length
  const initialLoadCount = getLoadCount()

  await pressButton('Buy Plus')

  await screen.findByRole('heading', { name: 'You have Plus' })
  await waitFor(() => expect(getLoadCount()).toBeGreaterThan(initialLoadCount))
})

test('a completed purchase that the server does not confirm is not Plus', async () => {
  const app = await openUpgrade()
  app.server.on('POST /entitlement/refresh', createFreeMe())

  await pressButton('Buy Plus')

  expect(await screen.findByText(/Plus isn’t active yet/)).toBeOnTheScreen()
})

test('Restore is disabled while buying', async () => {
  const app = await openUpgrade()
  app.services.billing.buy = () => createDeferred<never>().promise

  await pressButton('Buy Plus')

  expect(screen.getByRole('button', { name: 'Buy Plus' })).toBeBusy()
  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled()
})

test.each([
  ['cancelled', /You haven’t been charged/],
  ['failed', /The purchase didn’t go through/],
  ['unavailable', /Plus can’t be bought in the app/],
] as const)('a purchase that ends as %s says so', async (outcome, expectedMessage) => {
  const app = await openUpgrade()
  app.services.billing.outcome = outcome

  await pressButton('Buy Plus')

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
})

test('restoring an earlier purchase shows success', async () => {
  const app = await openUpgrade()
  app.services.billing.receipt = PLUS_RECEIPT

  await pressButton('Restore purchases')

  expect(await screen.findByRole('heading', { name: 'You have Plus' })).toBeOnTheScreen()
})

test('restoring without a purchase says that there is nothing to restore', async () => {
  await openUpgrade()

  await pressButton('Restore purchases')

  expect(await screen.findByText(/Nothing to restore/)).toBeOnTheScreen()
})

test('offline, no purchase starts', async () => {
  const app = await openUpgrade()
  await app.setConnected(false)

  await pressButton('Buy Plus')

  expect(screen.getByText("You're offline")).toBeOnTheScreen()
  expect(app.services.billing.receipt).toBeNull()
})

test('the entitlement is refreshed at launch', async () => {
  const app = createFreeApp()
  app.services.billing.receipt = PLUS_RECEIPT

  await app.launch()

  await app.navigate('Upgrade')
  expect(await screen.findByRole('heading', { name: 'You have Plus' })).toBeOnTheScreen()
})

test('the entitlement is refreshed on returning to the foreground', async () => {
  const app = await openUpgrade()
  app.services.billing.receipt = PLUS_RECEIPT

  await returnToForeground()

  expect(await screen.findByRole('heading', { name: 'You have Plus' })).toBeOnTheScreen()
})
