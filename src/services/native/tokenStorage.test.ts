import { getGenericPassword, setGenericPassword } from 'react-native-keychain'

import { tokenStorage } from './tokenStorage'

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}))

test('the token is the password of the keychain entry', async () => {
  jest.mocked(getGenericPassword as jest.Mock).mockResolvedValue({ password: 'token' })

  expect(await tokenStorage.getToken()).toBe('token')
})

test('an empty keychain reads as null', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false)

  expect(await tokenStorage.getToken()).toBeNull()
})

test('a write that the keychain refuses rejects', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false)

  await expect(tokenStorage.setToken('token')).rejects.toThrow('did not store')
})
