import NetInfo from '@react-native-community/netinfo';
import {Linking, Platform} from 'react-native';
import * as Keychain from 'react-native-keychain';
import Orientation from 'react-native-orientation-locker';
import {request} from 'react-native-permissions';
import Share from 'react-native-share';
import {crypto} from './crypto';
import {display} from './display';
import {links} from './links';
import {network} from './network';
import {permissions} from './permissions';
import {sharing} from './sharing';
import {secureStorage} from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({createAsyncStorage: jest.fn()}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('react-native-orientation-locker', () => ({
  lockToLandscape: jest.fn(),
  lockToLandscapeLeft: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-quick-crypto', () => ({...require('crypto'), ...require('buffer')}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('./specs/NativeAriyaDevice', () => ({}));

describe('secureStorage', () => {
  test('reads the value stored for a key', async () => {
    Keychain.getGenericPassword.mockImplementation(
      async ({service}) => service === 'session' && {password: 'token'},
    );

    expect([await secureStorage.getItem('session'), await secureStorage.getItem('other')]).toEqual([
      'token',
      null,
    ]);
  });

  test('rejects when the keychain refuses a write', async () => {
    Keychain.setGenericPassword.mockResolvedValue(false);

    await expect(secureStorage.setItem('session', 'token')).rejects.toThrow('refused');
  });
});

describe('permissions', () => {
  test.each([
    ['granted', true],
    ['limited', true],
    ['denied', false],
    ['blocked', false],
    ['unavailable', false],
  ])('the status %s gives %s', async (status, expected) => {
    request.mockResolvedValue(status);

    expect(await permissions.requestPermission('contacts')).toBe(expected);
  });

  test('requests the permission of the current platform', async () => {
    await permissions.requestPermission('camera');

    expect(request).toHaveBeenLastCalledWith(`${Platform.OS}.permission.CAMERA`);
  });
});

describe('sharing', () => {
  test('shares a file as UTF-8 with one extension', async () => {
    await sharing.shareFile({name: 'guests.csv', mimeType: 'text/csv', text: '₦'});

    expect(Share.open.mock.lastCall[0]).toMatchObject({
      url: 'data:text/csv;base64,4oKm',
      filename: Platform.select({ios: 'guests.csv', android: 'guests'}),
    });
  });

  test('shares an image as a JPEG', async () => {
    await sharing.shareImage({name: 'invitation.jpg', base64: '/9j/'});

    expect(Share.open.mock.lastCall[0].url).toBe('data:image/jpeg;base64,/9j/');
  });

  test('a cancelled share is not an error', async () => {
    Share.open.mockImplementationOnce(({failOnCancel = true}) =>
      failOnCancel ? Promise.reject(new Error('User did not share')) : Promise.resolve(),
    );

    await expect(sharing.shareText('Hello')).resolves.toBeUndefined();
  });

  test('rejects when no app opens a URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('no handler'));

    await expect(sharing.openUrl('tel:+2348031234567')).rejects.toThrow('no handler');
  });
});

test('the HMAC key is the bytes of its hex form', () => {
  const key = '000102030405060708090a0b0c0d0e0f101112131415161718191a1b1c1d1e1f';

  expect(crypto.computeHmacSha256(key, '3f2b8c1e-7d4a-4e59-9b06-52a1c8d7e930')).toMatch(
    /^221f031c4746e518/,
  );
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('the network state %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(reportState => reportState({isConnected}));

  network.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('reports the link that started the app', async () => {
  Linking.getInitialURL.mockResolvedValue('ariya://s/k7m2p9xq');

  expect(await new Promise(links.subscribe)).toBe('ariya://s/k7m2p9xq');
});

test('locks the display to landscape with a method that rotates it', () => {
  display.lockOrientation('landscape');

  expect(
    Platform.select({ios: Orientation.lockToLandscapeLeft, android: Orientation.lockToLandscape}),
  ).toHaveBeenCalled();
});
