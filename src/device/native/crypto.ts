import {Buffer, createHmac, randomUUID} from 'react-native-quick-crypto';
import type {CryptoProvider} from '../types';

export const crypto: CryptoProvider = {
  createUuid: () => randomUUID(),
  computeHmacSha256: (keyHex, message) =>
    createHmac('sha256', Buffer.from(keyHex, 'hex')).update(message).digest('hex'),
};
