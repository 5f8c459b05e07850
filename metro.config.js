const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readEnvironment } = require('./scripts/read-environment');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these values, so a cached transform is valid only for them.
  cacheVersion: JSON.stringify(readEnvironment()),
});
