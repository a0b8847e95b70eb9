import type {TcpAddress} from '../../device/sockets';
import type {CryptoProvider} from '../../device/types';

const linkCodePrefix = 'ariya-link:';
const macLength = 16;

/** Returns the MAC of `message` in hex. */
export type Signer = (message: string) => string;

/** Signs with a key derived from `eventSecret`, so that no link MAC is also a pass code. */
export function createLinkSigner(crypto: CryptoProvider, eventSecret: string): Signer {
  const linkKey = crypto.computeHmacSha256(eventSecret, 'ariya gate link v1');
  return message => crypto.computeHmacSha256(linkKey, message);
}

export function isIpv4Address(host: string): boolean {
  const octets = host.split('.');
  return (
    octets.length === 4 &&
    octets.every(octet => /^(0|[1-9]\d{0,2})$/.test(octet) && Number(octet) <= 255)
  );
}

/** The code is signed, so that a forged QR code cannot make a scanner open a connection. */
export function createLinkCode(signMessage: Signer, {host, port}: TcpAddress): string {
  const body = `${linkCodePrefix}${host}:${port}`;
  return `${body}:${signMessage(body).slice(0, macLength)}`;
}

export function isLinkCode(code: string): boolean {
  return code.startsWith(linkCodePrefix);
}

/** Returns the address in `code`, or undefined unless a device of the same event signed it. */
export function verifyLinkCode(signMessage: Signer, code: string): TcpAddress | undefined {
  const [, host = '', port] = code.split(':');
  const address = {host, port: Number(port)};
  return code === createLinkCode(signMessage, address) ? address : undefined;
}
