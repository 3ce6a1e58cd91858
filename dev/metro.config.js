const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// Build output and emulator data change while Metro runs.
config.resolver.blockList = [...config.resolver.blockList, /\/(\.build|\.dev-data|tmp\/emulators-\d+)\//];

module.exports = config;
