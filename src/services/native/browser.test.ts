import { closeBrowser, openBrowser } from '@swan-io/react-native-browser'
import { Linking } from 'react-native'

import { browser } from './browser'

jest.mock('@swan-io/react-native-browser', () => ({
  openBrowser: jest.fn(),
  closeBrowser: jest.fn(),
}))

const pageUrl = 'https://calendar.example.com/sign-in'
const removeListener = jest.fn()

const closeSheet = () => jest.mocked(openBrowser).mock.lastCall?.[1]?.onClose?.()
const receiveUrl = (url: string) =>
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url })

beforeEach(() => {
  jest.clearAllMocks()
  jest.mocked(openBrowser).mockResolvedValue()
  jest.mocked(closeBrowser).mockImplementation(closeSheet)
  jest.mocked(Linking.addEventListener as jest.Mock).mockReturnValue({ remove: removeListener })
})

test('a redirect to the app closes the sheet and is the result', async () => {
  const result = browser.openPage(pageUrl)

  receiveUrl('lettercalendar://sign-in?code=abc')

  expect(await result).toBe('lettercalendar://sign-in?code=abc')
})

test('closing the sheet gives null', async () => {
  const result = browser.openPage(pageUrl)

  closeSheet()

  expect(await result).toBeNull()
})

test('a URL with another scheme leaves the sheet open', () => {
  browser.openPage(pageUrl)

  receiveUrl('https://calendar.example.com/other')

  expect(closeBrowser).not.toHaveBeenCalled()
})

test('a sheet that cannot open rejects and stops listening', async () => {
  jest.mocked(openBrowser).mockRejectedValue(new Error('No browser'))

  await expect(browser.openPage(pageUrl)).rejects.toThrow('No browser')

  expect(removeListener).toHaveBeenCalled()
})
