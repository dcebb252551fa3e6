module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod does not bundle without it.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
