// Dates in tests are formatted in this zone, whatever the machine's is.
process.env.TZ = 'Europe/London'

const createProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  transform: { '^.+\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@noble|@scure|lucide-react-native))',
  ],
})

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also loads, and on a cold cache compiles, the screens.
  testTimeout: 60_000,
}
