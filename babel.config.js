module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites react-native-paper imports so that the bundle contains only the components in use.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
