const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.resolve(__dirname, '..');

/** The Metro configuration of the Expo project in `projectRoot`: the app or its dev entry. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  // Cargo's build directory holds tens of thousands of files that Metro would otherwise watch.
  config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]target[\\/]/].flat();
  return withNativeWind(config, {
    input: path.join(repositoryRoot, 'global.css'),
    inlineRem: 16,
  });
}

module.exports = { createMetroConfig };
