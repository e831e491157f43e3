const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('flac', 'wasm');
// Rendering and importing content writes hundreds of files that the app never bundles.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]content[\\/]build[\\/]/,
  /[\\/]server[\\/](\.?media|node_modules)[\\/]/,
].flat();

module.exports = config;
