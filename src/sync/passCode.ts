import type {CryptoProvider} from '../device/types';

const macLength = 16;

export const uuidPattern = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function createPassCode(
  crypto: CryptoProvider,
  eventSecret: string,
  guestId: string,
): string {
  return `${guestId}.${crypto.computeHmacSha256(eventSecret, guestId).slice(0, macLength)}`;
}

/** Returns the guest id of `code`, or undefined unless its MAC is valid for `eventSecret`. */
export function verifyPassCode(
  crypto: CryptoProvider,
  eventSecret: string,
  code: string,
): string | undefined {
  const [guestId = ''] = code.split('.', 1);
  const isValid =
    uuidPattern.test(guestId) && code === createPassCode(crypto, eventSecret, guestId);
  return isValid ? guestId : undefined;
}
