const { serverUrl } = require('./serverAddress');

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Tests start a server of their own, and set this as a global.
    ...(api.env('test') ? [] : [['transform-define', { __SERVER_URL__: serverUrl }]]),
    '@babel/plugin-transform-class-static-block', // For the Intl.PluralRules polyfill.
    'react-native-worklets/plugin',
  ],
});
