/** Xcode, Gradle and `npm run bundle` all compile through this file, so one check covers them. */
const checkReleaseAddress = ({ API_BASE_URL }) => {
  if (!/^https:\/\/[^\s/]+\S*$/.test(API_BASE_URL ?? '')) {
    throw new Error(
      `A release build needs the server's https:// address, but API_BASE_URL=${API_BASE_URL}. ` +
        'See docs/phone.md.',
    )
  }
}

module.exports = api => {
  if (api.env('production')) {
    checkReleaseAddress(process.env)
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['module-resolver', { alias: { '@': './src' } }],
      ['transform-inline-environment-variables', { include: ['API_BASE_URL'] }],
      // The worklets plugin has to be the last one.
      'react-native-worklets/plugin',
    ],
  }
}
