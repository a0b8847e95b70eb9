import {View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {createMemoryStorage, nodeCrypto} from './nodeServices';

/** Each view exposes its props, so a test calls them with `fireEvent(view, 'codeRead', code)`. */
export function createFakeDevice() {
  return {
    secureStorage: createMemoryStorage(),
    storage: createMemoryStorage(),
    network: {subscribe: jest.fn(() => () => {})},
    links: {subscribe: jest.fn(() => () => {})},
    crypto: nodeCrypto,
    permissions: {
      requestPermission: jest.fn(async () => true),
      checkPermission: jest.fn(async () => true),
      openSettings: jest.fn(async () => {}),
    },
    pickers: {
      pickContact: jest.fn(async () => null),
      pickImage: jest.fn(async () => null),
      pickDocument: jest.fn(async () => null),
    },
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      shareImage: jest.fn(async () => {}),
      copyText: jest.fn(),
      openUrl: jest.fn(async () => {}),
      canOpenUrl: jest.fn(async () => true),
    },
    display: {lockOrientation: jest.fn(), setKeepAwake: jest.fn(), setFullBrightness: jest.fn()},
    sockets: {
      findLocalHost: jest.fn(async () => '127.0.0.1'),
      listen: jest.fn(async port => ({port, close: jest.fn()})),
      connect: jest.fn(() => Promise.reject(new Error('connection refused'))),
    },
    SafeAreaProvider,
    CodeScanner: props => <View testID="code-scanner" {...props} />,
    WebView: props => <View testID="web-view" {...props} />,
    DatePicker: props => <View testID="date-picker" {...props} />,
    CachedImage: props => <View testID="cached-image" {...props} />,
    Gradient: () => null,
  };
}
