import type {CryptoProvider} from '../device/types';

const macLength = 16;
/** The MAC covers it, so a collection code and a pass code cannot be converted into each other. */
const collectionCodePrefix = 'order:';

export const uuidPattern = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** What a collection code says. */
export interface CollectionCode {
  orderId: string;
  /** Increases when staff replace the order's code. */
  codeVersion: number;
}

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
  {orderId, codeVersion}: CollectionCode,
): string {
  return signCode(crypto, eventSecret, `${collectionCodePrefix}${orderId}.${codeVersion}`);
}

/** Returns the content of `code`, or undefined unless its MAC is valid for `eventSecret`. */
export function verifyCollectionCode(
  crypto: CryptoProvider,
  eventSecret: string,
  code: string,
): CollectionCode | undefined {
  const [orderId = '', version] = code.slice(collectionCodePrefix.length).split('.', 2);
  const content = {orderId, codeVersion: Number(version)};
  const isValid =
    uuidPattern.test(orderId) && code === createCollectionCode(crypto, eventSecret, content);
  return isValid ? content : undefined;
}

function signCode(crypto: CryptoProvider, eventSecret: string, subject: string): string {
  return `${subject}.${crypto.computeHmacSha256(eventSecret, subject).slice(0, macLength)}`;
}
