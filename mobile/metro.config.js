const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

const workspaceRoot = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [workspaceRoot],
  // Debug builds request `dev/phone/index`, which is outside this directory.
  server: { unstable_serverRoot: workspaceRoot },
});
