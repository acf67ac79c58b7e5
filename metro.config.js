const path = require('node:path')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

// The server's virtual environment has thousands of files that Metro would crawl and watch.
const serverDirectory = path.join(__dirname, 'server', path.sep)
const serverFilePattern = new RegExp(`^${serverDirectory.replace(/\W/g, '\\$&')}`)

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes API_BASE_URL into the entry points, so cached output must not outlive its value.
  cacheVersion: process.env.API_BASE_URL ?? '',
  resolver: { blockList: [serverFilePattern] },
})
