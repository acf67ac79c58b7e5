import AsyncStorage from '@react-native-async-storage/async-storage'
import { notifyManager } from '@tanstack/react-query'
import { act, configure } from '@testing-library/react-native'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)

// The query cache updates components from a timer, which React only accepts inside act.
notifyManager.setNotifyFunction(notify => act(notify))

configure({ asyncUtilTimeout: 10_000 })

beforeEach(() => AsyncStorage.clear())
