// A browser runs animations on its one thread, so it needs no second copy of their code.
const WEB_WORKLETS = ['react-native-worklets/plugin', { omitNativeOnlyData: true }];

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { worklets: !isWeb }]],
    plugins: [
      isWeb && WEB_WORKLETS,
      // Metro turns import() into a chunk; Jest can only run it as a require.
      api.env('test') && '@babel/plugin-transform-dynamic-import',
    ].filter(Boolean),
  };
};
