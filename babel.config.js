module.exports = {
  // styled-components requires all of react-native-web, whose index, unlike the phones', loads every component at once.
  presets: [['babel-preset-expo', { web: { lazyImports: () => true } }]],
  // Jest runs CommonJS, where the app's lazy imports must become requires.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
