module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { '@': './src' } }],
    // The worklets plugin has to be the last one.
    'react-native-worklets/plugin',
  ],
}
