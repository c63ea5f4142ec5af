module.exports = (api) => {
  const web = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [
      [
        'babel-preset-expo',
        { web: { disableImportExportTransform: false, lazyImports: () => true, worklets: false, reanimated: false } },
      ],
    ],
    // The preset's own run of this plugin would ship each worklet's source text, which only a phone's UI thread reads.
    plugins: web ? [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] : [],
  };
};
