import NetInfo, { type NetInfoState } from '@react-native-community/netinfo'

import { createNetworkStatus } from './network'

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
)

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected=%s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn()
  createNetworkStatus('https://calendar.example.com').subscribe(listener)

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState)

  expect(listener).toHaveBeenLastCalledWith(expected)
})
