jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's Modal mock never calls onDismiss, which iOS calls once a modal has left the screen.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const {Component, createElement} = require('react');
  const {Platform} = require('react-native');

  class Modal extends Component {
    componentDidUpdate(previousProps) {
      if (Platform.OS === 'ios' && previousProps.visible && !this.props.visible) {
        this.props.onDismiss?.();
      }
    }

    render() {
      return this.props.visible ? createElement('Modal', this.props) : null;
    }
  }
  return {__esModule: true, default: Modal};
});

// react-native-modal and the country picker use these two deprecated exports of React Native.
const libraryWarningPattern = /^(InteractionManager|SafeAreaView) has been deprecated/;
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!libraryWarningPattern.test(message)) {
    printWarning(message, ...details);
  }
};

// React and Reanimated record a stack trace for each element and worklet. Jest's 100 frames make that slow.
Error.stackTraceLimit = 10;

// The preset's version is a mock function, which records each of React's thousands of calls.
global.performance.now = Date.now;
