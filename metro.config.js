const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, which keeps unused libraries and screens out of start-up.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: platform !== 'web', inlineRequires: true },
});
config.resolver.blockList = [config.resolver.blockList, /[\\/]scripts[\\/]voice[\\/]/, /[\\/]\.cache[\\/]/].flat();

module.exports = config;
