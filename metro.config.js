const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, which keeps unused libraries and screens out of start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
config.resolver.blockList = [config.resolver.blockList, /[\\/]scripts[\\/]voice[\\/]/, /[\\/]\.cache[\\/]/].flat();

// styled-components requires the whole of React Native, whose web index, unlike the phones', runs every component.
config.resolver.resolveRequest = (context, name, platform) =>
  platform === 'web' && name.startsWith('react-native') && context.originModulePath.includes('styled-components')
    ? { type: 'sourceFile', filePath: require.resolve('./src/theme/styledBase.ts') }
    : context.resolveRequest(context, name, platform);

module.exports = config;
