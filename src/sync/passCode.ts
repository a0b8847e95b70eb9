import type {CryptoProvider} from '../device/types';

const macLength = 16;
/** The MAC covers it, so a collection code and a pass code cannot be converted into each other. */
const collectionCodePrefix = 'order:';

export const uuidPattern = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function createPassCode(
  crypto: CryptoProvider,
  eventSecret: string,
  guestId: string,
): string {
  return signCode(crypto, eventSecret, guestId);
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

export function createCollectionCode(
  crypto: CryptoProvider,
  eventSecret: string,
  orderId: string,
): string {
  return signCode(crypto, eventSecret, collectionCodePrefix + orderId);
}

/** Returns the order id of `code`, or undefined unless its MAC is valid for `eventSecret`. */
export function verifyCollectionCode(
  crypto: CryptoProvider,
  eventSecret: string,
  code: string,
): string | undefined {
  const [orderId = ''] = code.slice(collectionCodePrefix.length).split('.', 1);
  const isValid =
    uuidPattern.test(orderId) && code === createCollectionCode(crypto, eventSecret, orderId);
  return isValid ? orderId : undefined;
}

function signCode(crypto: CryptoProvider, eventSecret: string, subject: string): string {
  return `${subject}.${crypto.computeHmacSha256(eventSecret, subject).slice(0, macLength)}`;
}
