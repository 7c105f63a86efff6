module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where the app's lazy imports must become requires.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
