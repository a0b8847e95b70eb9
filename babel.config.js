const preset = 'module:@react-native/babel-preset';
const hermesOptions = {unstable_transformProfile: 'hermes-stable'};

// Jest runs the code as Metro builds it: for Hermes, and with a library's modules loaded on first
// use. Otherwise each test file would load every Lucide icon.
const jestOverrides = [
  {presets: [[preset, hermesOptions]]},
  {
    include: /node_modules/,
    presets: [[preset, {...hermesOptions, lazyImportExportTransform: () => true}]],
  },
];

module.exports = api => ({
  presets: [preset],
  plugins: ['react-native-worklets/plugin'],
  overrides: api.env('test') ? jestOverrides : [],
});
