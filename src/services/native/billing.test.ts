import { createFakeServices } from '../../../dev/fakes'
import { createBilling } from './billing'

const createServices = (config: object, status = 200) =>
  createFakeServices({ fetch: async () => new Response(JSON.stringify(config), { status }) })

test('buying opens the checkout page and claims no receipt', async () => {
  const services = createServices({ checkoutUrl: 'https://shop.example.com/plus' })

  const result = await createBilling(services).buy()

  expect(services.browser.openedUrls).toEqual(['https://shop.example.com/plus'])
  expect(result).toEqual({ status: 'completed', receipt: null })
})

test('buying is unavailable when the server has no checkout page', async () => {
  const services = createServices({ checkoutUrl: null })

  expect(await createBilling(services).buy()).toEqual({ status: 'unavailable' })
})

test('a server error rejects instead of reading as unavailable', async () => {
  const services = createServices({}, 503)

  await expect(createBilling(services).buy()).rejects.toThrow('status=503')
})
