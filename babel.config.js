const alias = require('./aliases');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {alias}],
    ['module:react-native-dotenv', {moduleName: '@env', quiet: true}],
    // The worklets plugin must be the last entry.
    'react-native-worklets/plugin',
  ],
};
