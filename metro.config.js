const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const backendDirectory = path.join(__dirname, 'backend') + path.sep;

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Keeps the virtual environment and the road data out of Metro's file watcher.
    blockList: [new RegExp(`^${backendDirectory.replace(/\W/g, '\\$&')}`)],
  },
});

// Adds the debug id that matches a crash report to its source map.
module.exports = withSentryConfig(config, {
  includeWebReplay: false,
  includeWebFeedback: false,
});
