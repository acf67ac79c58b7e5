import AsyncStorage from '@react-native-async-storage/async-storage'
import { configure } from '@testing-library/react-native'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)

// The navigators and the query cache update components from their own timers, which no test can
// wrap in act. Tests wait for the outcome with findBy and waitFor instead.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
})

configure({ asyncUtilTimeout: 10_000 })

beforeEach(() => AsyncStorage.clear())
