import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName, serverHost} from './app.json';
import {nativeDeviceServices} from './src/device/native';

// `npm run android` forwards this port from the device; the iOS simulator shares the computer's.
const apiUrl = __DEV__ ? 'http://127.0.0.1:8080' : `https://${serverHost}`;

function PhoneApp() {
  return <App deviceServices={nativeDeviceServices} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
