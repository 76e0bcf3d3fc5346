const { getDefaultConfig } = require('expo/metro-config');
const { resolve } = require('node:path');

const SOURCE_DIRECTORIES = ['app', 'components', 'drizzle', 'hooks', 'lib', 'widgets'];

const config = getDefaultConfig(__dirname);
// The app's source is above this project root, and Fast Refresh sees only watched directories.
config.watchFolders.push(...SOURCE_DIRECTORIES.map((name) => resolve(__dirname, '..', name)));
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
