const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const config = getDefaultConfig(__dirname);

// The browser preview loads the sql.js WebAssembly module as an asset.
config.resolver.assetExts.push('wasm');

// Uniwind resolves both paths from the working directory.
module.exports = withUniwindConfig(config, {
  cssEntryFile: '../../apps/mobile/global.css',
  dtsFile: '../../apps/mobile/src/uniwind.d.ts',
});
