const { readFileSync } = require('node:fs');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The default cache key omits the Babel configuration.
  cacheVersion: readFileSync(require.resolve('./babel.config.cjs'), 'utf8'),
});
