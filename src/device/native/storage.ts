import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import type {ItemStorage, KeyValueStorage} from '../types';

export const storage: KeyValueStorage = createAsyncStorage('ariya');

export const secureStorage: ItemStorage = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword({service: key});
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    const result = await Keychain.setGenericPassword('ariya', value, {
      service: key,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`keychain refused the write of key "${key}"`);
    }
  },
  async removeItem(key) {
    await Keychain.resetGenericPassword({service: key});
  },
};
