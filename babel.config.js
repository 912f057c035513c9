const { constants } = require('./appSettings');

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Tests start a server of their own, and set these as globals.
    ...(api.env('test') ? [] : [['transform-define', constants]]),
    '@babel/plugin-transform-class-static-block', // For the Intl.PluralRules polyfill.
    'react-native-worklets/plugin',
  ],
});
