import {getScannedId, type Scan} from '../db/scan';
import type {CryptoProvider} from '../device/types';

export interface ScanAuthor {
  crypto: CryptoProvider;
  userId: string;
  deviceId: string;
  /** Absent until a list that was stored without it is next downloaded. */
  signingKey?: string;
}

/** The signature is for the server. A linked device cannot verify it, and cannot make it. */
export function signScan(author: ScanAuthor, scan: Scan): Scan {
  const {id, checkpointId, scannedAt, admittedCount = 0} = scan;
  const statement = `scan:${id}:${getScannedId(scan)}:${Date.parse(scannedAt)}:${admittedCount}`;
  const suffix = checkpointId ? `:${checkpointId}` : '';
  return {...scan, signature: signStatement(author, statement + suffix)};
}

export function voidScan(author: ScanAuthor, scan: Scan, voidedAt: string): Scan {
  const statement = `void:${scan.id}:${Date.parse(voidedAt)}`;
  return {...scan, voidedAt, voidSignature: signStatement(author, statement)};
}

/** Without a signature, the server would attribute a linked device's scan or undo to the uploader. */
export function isSigned(scan: Scan): boolean {
  return Boolean(scan.voidedAt ? scan.voidSignature : scan.signature);
}

function signStatement({crypto, userId, deviceId, signingKey}: ScanAuthor, statement: string) {
  const mac = signingKey && crypto.computeHmacSha256(signingKey, `${deviceId}:${statement}`);
  return mac && `${userId}.${deviceId}.${mac}`;
}
