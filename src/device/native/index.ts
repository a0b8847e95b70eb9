import {SafeAreaProvider} from 'react-native-safe-area-context';
import type {DeviceServices} from '../types';
import {CodeScanner} from './CodeScanner';
import {crypto} from './crypto';
import {display} from './display';
import {links} from './links';
import {network} from './network';
import {permissions} from './permissions';
import {pickers} from './pickers';
import {sharing} from './sharing';
import {sockets} from './sockets';
import {secureStorage, storage} from './storage';
import {CachedImage, DatePicker, Gradient} from './views';
import {WebView} from './WebView';

export const nativeDeviceServices: DeviceServices = {
  secureStorage,
  storage,
  network,
  links,
  crypto,
  permissions,
  pickers,
  sharing,
  display,
  sockets,
  SafeAreaProvider,
  CodeScanner,
  WebView,
  DatePicker,
  Gradient,
  CachedImage,
};
