jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// react-native-modal and the country picker use these two deprecated exports of React Native.
const libraryWarningPattern = /^(InteractionManager|SafeAreaView) has been deprecated/;
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!libraryWarningPattern.test(message)) {
    printWarning(message, ...details);
  }
};
