const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// No part of the app: the benchmarks' own packages, and output that comes and goes.
const blockList = [
  'bench/node_modules',
  'build',
  'server/dist',
  'test-results',
].map(
  folder =>
    new RegExp(`^${path.join(__dirname, folder, '/').replace(/\W/g, '\\$&')}`),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList,
    platforms: ['android', 'ios', 'web'],
    // In a browser, react-native-web is the renderer. Nothing else is mapped.
    resolveRequest: (context, name, platform) =>
      platform === 'web'
        ? context.resolveRequest(
            {...context, preferNativePlatform: false},
            name === 'react-native' ? 'react-native-web' : name,
            platform,
          )
        : context.resolveRequest(context, name, platform),
  },
});
