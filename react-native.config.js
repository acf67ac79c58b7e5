module.exports = {
  dependencies: {
    // Only Android polls for review items; iOS receives them through APNs.
    'react-native-background-fetch': { platforms: { ios: null } },
  },
}
