const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

const watchFolders = ['domain', 'dev', 'node_modules'].map(name =>
  path.join(__dirname, '..', name),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), { watchFolders });
