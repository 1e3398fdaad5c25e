const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { serverUrl, mapboxToken, checkSettings } = require('./buildSettings');

const defaults = getDefaultConfig(__dirname);
const workspace = path.dirname(__dirname);

module.exports = mergeConfig(defaults, {
  watchFolders: ['node_modules', 'rules'].map((folder) => path.join(workspace, folder)),
  // Metro's cache does not see the environment, and would keep an old server's address.
  cacheVersion: `${serverUrl} ${mapboxToken}`,
  transformer: {
    getTransformOptions: (entryFiles, options, ...rest) => {
      checkSettings(options);
      return defaults.transformer.getTransformOptions(entryFiles, options, ...rest);
    },
  },
});
