module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    'module:react-native-dotenv',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
