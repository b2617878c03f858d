const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs in the browser as WebAssembly.
config.resolver.assetExts.push('wasm');

// The icon set's own table names over 7,000 icons, and would add 0.2 MB to the bundle.
config.resolver.resolveRequest = (context, name, platform) => {
  const isIconTable = name.endsWith('glyphmaps/MaterialCommunityIcons.json');
  return context.resolveRequest(
    context,
    isIconTable ? require.resolve('./constants/glyphs.json') : name,
    platform,
  );
};

module.exports = config;
