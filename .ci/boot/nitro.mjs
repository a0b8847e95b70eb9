import {Buffer} from 'node:buffer';
import {createHmac} from 'node:crypto';
import {createStub} from './stub.mjs';

const convertToArrayBuffer = bytes => new Uint8Array(bytes).buffer;

const hybridObjectFactories = {
  Hmac() {
    let hmac;
    return {
      createHmac: (algorithm, key) => (hmac = createHmac(algorithm, Buffer.from(key))),
      update: text => hmac.update(text),
      digest: () => convertToArrayBuffer(hmac.digest()),
    };
  },
  Utils: () => ({
    bufferToString: (buffer, ...parameters) => Buffer.from(buffer).toString(...parameters),
    stringToBuffer: (text, encoding) => convertToArrayBuffer(Buffer.from(text, encoding)),
  }),
};

/** Stands in for the C++ objects behind react-native-quick-crypto's HMAC. */
export const nitroProxy = createStub({
  box: value => ({unbox: () => value}),
  createHybridObject: name => hybridObjectFactories[name]?.() ?? {},
});
