module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['babel-plugin-react-compiler'],
  // Bundles only the parts of Paper that are used.
  env: { production: { plugins: ['react-native-paper/babel'] } },
}
