const path = require('node:path')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

// Other tools create and delete directories in these, and Metro's watcher crashes if one
// disappears while it is being crawled. The server's virtual environment is also very large.
const IGNORED_DIRECTORIES = [
  'server',
  'build',
  'screenshots',
  'test-results',
  'node_modules/.vite',
  'node_modules/.vite-temp',
]

const toDirectoryPattern = directory => {
  const escapedPath = path.join(__dirname, directory).replace(/\W/g, '\\$&')
  return new RegExp(`^${escapedPath}($|\\${path.sep})`)
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes API_BASE_URL into the entry points, so cached output must not outlive its value.
  cacheVersion: process.env.API_BASE_URL ?? '',
  resolver: { blockList: IGNORED_DIRECTORIES.map(toDirectoryPattern) },
})
