const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

const defaults = getDefaultConfig(__dirname)

// SVG files are compiled to components, not shipped as images.
module.exports = mergeConfig(defaults, {
  transformer: { babelTransformerPath: require.resolve('react-native-svg-transformer/react-native') },
  resolver: {
    assetExts: defaults.resolver.assetExts.filter(extension => extension !== 'svg'),
    sourceExts: [...defaults.resolver.sourceExts, 'svg'],
  },
})
