import {hmac} from '@noble/hashes/hmac';
import {sha256} from '@noble/hashes/sha2';
import {bytesToHex, hexToBytes} from '@noble/hashes/utils';
import type {DeviceServices} from '../../src/device/types';
import {CodeScanner} from './CodeScanner';
import {links} from './links';
import {network} from './network';
import {permissions} from './permissions';
import {pickers} from './pickers';
import {SafeAreaProvider} from './SafeAreaProvider';
import {sharing} from './sharing';
import {sockets} from './sockets';
import {createStorage} from './storage';
import {CachedImage, DatePicker, Gradient} from './views';
import {WebView} from './WebView';

export const browserDeviceServices: DeviceServices = {
  secureStorage: createStorage('keychain:'),
  storage: createStorage('storage:'),
  network,
  links,
  crypto: {
    createUuid: () => crypto.randomUUID(),
    computeHmacSha256: (keyHex, message) => bytesToHex(hmac(sha256, hexToBytes(keyHex), message)),
  },
  permissions,
  pickers,
  sharing,
  display: {
    lockOrientation: orientation =>
      window.frameElement?.setAttribute('data-orientation', orientation),
    setKeepAwake: () => {},
    setFullBrightness: () => {},
  },
  sockets,
  SafeAreaProvider,
  CodeScanner,
  WebView,
  DatePicker,
  Gradient,
  CachedImage,
};
