const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../../metro.config');

// A debug build asks Metro for /index.bundle. This serves the dev entry at that URL.
module.exports = mergeConfig(appConfig, {
  server: {
    rewriteRequestUrl: url =>
      url.replace(
        /^(\w+:\/\/[^/]+)?\/index\.(bundle|map)\b/,
        '$1/dev/phone/index.$2',
      ),
  },
});
