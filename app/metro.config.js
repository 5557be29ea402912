const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The workspace root holds the hoisted node_modules, domain/ and dev/.
  watchFolders: [path.resolve(__dirname, '..')],
});
