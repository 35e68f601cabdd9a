const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

const workspaceRoot = path.join(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), { watchFolders: [workspaceRoot] });
