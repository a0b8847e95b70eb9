const {listPlatformTests} = require('./jest/platformFiles');

const transformedPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'gifted-charts-core',
  'lottie-react-native',
  'lucide-react-native',
  'standard-navigation',
];

// A module reads these as local variables. In Jest's sandbox, each read of a global calls into C++.
// Symbol is left out because react-native-svg declares a class of that name.
const injectedGlobals = [
  'Array',
  'Boolean',
  'Error',
  'Function',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Reflect',
  'RegExp',
  'Set',
  'String',
  'WeakMap',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    roots: ['<rootDir>/src'],
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {'^.+\\.mjs$': 'babel-jest'},
    transformIgnorePatterns: [
      `node_modules/(?!(${transformedPackages.join('|')})/)`,
      // These builds run in Node as they are published.
      'node_modules/react-native-(screens|svg)/lib/commonjs/',
    ],
    sandboxInjectedGlobals: injectedGlobals,
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/jest/hermesIntl.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/jest/setup.js'],
  };
}

module.exports = {
  // With an empty cache, the first test of a file also compiles the libraries that it uses.
  testTimeout: 300000,
  projects: [createProject('ios'), {...createProject('android'), testMatch: listPlatformTests()}],
};
