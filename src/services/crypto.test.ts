import { crypto } from './crypto'

test('the hash matches the S256 example of RFC 7636', () => {
  expect(crypto.hashSha256('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk')).toBe(
    'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
  )
})

test('a random string is a valid PKCE verifier', () => {
  expect(crypto.createRandomString()).toMatch(/^[\w-]{43}$/)
})

test('random strings differ', () => {
  expect(crypto.createRandomString()).not.toBe(crypto.createRandomString())
})
