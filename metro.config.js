const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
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
