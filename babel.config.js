module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Metro turns import() into a chunk; Jest can only run it as a require.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
