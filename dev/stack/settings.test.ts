import { readSettings } from './settings'

test('the public URL follows the host and the API port', () => {
  const settings = readSettings({ DEV_HOST: '192.168.1.20', API_PORT: '8012' })

  expect(settings.publicUrl).toBe('http://192.168.1.20:8012')
})

test('a trailing slash is removed from PUBLIC_URL', () => {
  expect(readSettings({ PUBLIC_URL: 'http://laptop.local/' }).publicUrl).toBe('http://laptop.local')
})

test.each(['', 'eighty', '70000'])('API_PORT=%s is rejected by name', value => {
  expect(() => readSettings({ API_PORT: value })).toThrow(`API_PORT=${value} is not a port`)
})
