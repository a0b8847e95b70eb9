const nativeOnlyPackages = [
  '@bam.tech/react-native-image-resizer',
  '@d11/react-native-fast-image',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-date-picker',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-orientation-locker',
  'react-native-permissions',
  'react-native-quick-crypto',
  'react-native-select-contact',
  'react-native-share',
  'react-native-tcp-socket',
  'react-native-vision-camera',
  'react-native-webview',
].map(name => ({name, message: 'Import it in src/device/native and use DeviceServices.'}));

const rootImports = [
  {name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.'},
  {name: 'date-fns', message: 'Import date-fns/<function>.'},
];

const statusBarImport = {
  name: 'react-native',
  importNames: ['StatusBar'],
  message: "It has no effect with the iOS 27 SDK. Use native-stack's status bar options.",
};

const developmentImports = [
  {
    group: ['**/dev/**', 'react-dom', 'react-native-web'],
    message: 'The phone app has no dev code.',
  },
];

const hermesMessage = 'Hermes lacks it, or it varies between phones.';

const missingGlobals = [
  'crypto',
  'document',
  'EventSource',
  'FinalizationRegistry',
  'Intl',
  'Iterator',
  'localStorage',
  'ReadableStream',
  'structuredClone',
  'Temporal',
  'TextDecoder',
  'WebAssembly',
  'window',
].map(name => ({name, message: hermesMessage}));

const missingProperties = [
  {property: 'toSorted'},
  {property: 'toBase64'},
  {property: 'toHex'},
  {property: 'toLocaleDateString'},
  {property: 'toLocaleString'},
  {property: 'toLocaleTimeString'},
  {property: 'throwIfAborted'},
  {object: 'AbortSignal', property: 'any'},
  {object: 'AbortSignal', property: 'timeout'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Object', property: 'groupBy'},
  {object: 'RegExp', property: 'escape'},
  {object: 'Uint8Array', property: 'fromBase64'},
  {object: 'Uint8Array', property: 'fromHex'},
  ...missingGlobals.map(({name}) => ({object: 'globalThis', property: name})),
].map(restriction => ({...restriction, message: hermesMessage}));

const restrictedSyntax = [
  {selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not have the regex flag v.'},
  {
    selector:
      'MemberExpression[property.name!="next"] > CallExpression.object:matches([arguments.length=0][callee.property.name=/^(keys|values|entries)$/], [callee.property.name="matchAll"])',
    message: 'Hermes does not have iterator helpers.',
  },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'The phone app has no browser branch.',
  },
];

/** Styles and props that a phone renders differently from the preview. */
const phoneDifferences = [
  {
    selector: 'Property[key.name="zIndex"] UnaryExpression[operator="-"]',
    message: "Fabric can draw it behind its parent's background. Raise the siblings instead.",
  },
  {
    selector: 'Property[key.name=/^font(Weight|Style)$/][value.value!="normal"]',
    message: 'Android falls back to the system font. Choose a fontFamily.',
  },
  {
    selector: 'Property[key.name=/^(elevation|shadow(Color|Offset|Opacity|Radius))$/]',
    message: 'It works on one platform only. Use boxShadow.',
  },
  {
    selector:
      'ObjectExpression:has(Property[key.name=/^border(Top|Right|Bottom|Left)Width$/]) > Property[key.name="borderStyle"]',
    message: 'iOS cannot dash a border on one side. Draw an SVG line.',
  },
  {
    selector: 'Property[key.name="overflow"][value.value="scroll"]',
    message: 'A View does not scroll on a phone. Use a ScrollView.',
  },
  {
    selector: 'JSXAttribute[name.name="adjustsFontSizeToFit"]',
    message: 'The preview ignores it. Use FittedNumber.',
  },
  {
    selector: 'JSXOpeningElement[name.name="TextInput"] > JSXAttribute[name.name="autoFocus"]',
    message: 'In a sheet on Android it can open no keyboard. Use useAutoFocus.',
  },
];

/** What Chrome added after version 66, the oldest that the guest pages' modules support. */
const recentBrowserProperties = [
  'allSettled',
  'at',
  'findLast',
  'flat',
  'flatMap',
  'fromEntries',
  'hasOwn',
  'matchAll',
  'randomUUID',
  'replaceAll',
  'replaceChildren',
  'requestSubmit',
  'toSorted',
].map(property => ({property, message: 'Old browsers lack it.'}));

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['!/.ci', '/android', '/ios', '/build', '/src/api/schema.ts'],
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['App.tsx', 'index.js', 'src/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: [...nativeOnlyPackages, ...rootImports, statusBarImport],
            patterns: developmentImports,
          },
        ],
        'no-restricted-globals': ['error', ...missingGlobals],
        'no-restricted-properties': ['error', ...missingProperties],
        'no-restricted-syntax': ['error', ...restrictedSyntax, ...phoneDifferences],
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
      },
    },
    {
      files: ['src/device/native/**'],
      rules: {
        'no-restricted-imports': ['error', {paths: rootImports, patterns: developmentImports}],
      },
    },
    {files: ['dev/**', 'e2e/**', 'server/**'], env: {browser: true, node: true, es2022: true}},
    {
      files: ['server/internal/web/**/*.js'],
      parser: 'espree',
      parserOptions: {ecmaVersion: 2018},
      rules: {'no-restricted-properties': ['error', ...recentBrowserProperties]},
    },
    {
      // A payment depends on these, so they also run in browsers that ignore modules.
      files: ['server/internal/web/**/{checkout-form,payment}.js'],
      parserOptions: {ecmaVersion: 5, sourceType: 'script'},
    },
    {files: ['*.mjs'], parserOptions: {ecmaVersion: 'latest', sourceType: 'module'}},
    {files: ['jest/**'], env: {jest: true}},
  ],
};
