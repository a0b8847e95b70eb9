const preset = 'module:@react-native/babel-preset';
const hermesOptions = {unstable_transformProfile: 'hermes-stable'};

// Jest runs the code as Metro builds it: for Hermes, and with a library's modules loaded on first
// use. Otherwise each test file would load every Lucide icon.
const jestOverrides = [
  {presets: [[preset, hermesOptions]]},
  {
    include: /node_modules/,
    inputSourceMap: false,
    presets: [[preset, {...hermesOptions, lazyImportExportTransform: () => true}]],
  },
];

module.exports = api => ({
  presets: [preset],
  // Jest has no UI thread, which is what needs a copy of each worklet's source.
  plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: api.env('test')}]],
  overrides: api.env('test') ? jestOverrides : [],
});
