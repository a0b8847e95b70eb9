import {randomUUID} from 'crypto';
import type {ScannerOrder} from '../src/db/OrderList';
import {createCollectionCode} from '../src/sync/passCode';
import {eventSecret} from './checkInFixtures';
import {nodeCrypto} from './nodeServices';

/** Returns a paid order of three units. */
export function buildScannerOrder(overrides: Partial<ScannerOrder> = {}): ScannerOrder {
  return {
    id: randomUUID(),
    number: 1048,
    codeVersion: 1,
    name: 'Chiamaka Nwosu',
    phoneSuffix: '0164',
    status: 'paid',
    lines: [
      {productId: 'lace', productName: 'Cord lace', variantName: 'Indigo', quantity: 2},
      {productId: 'gele', productName: 'Aso-oke gele', variantName: '', quantity: 1},
    ],
    scans: [],
    ...overrides,
  };
}

export function getCollectionCode({id, codeVersion}: ScannerOrder): string {
  return createCollectionCode(nodeCrypto, eventSecret, {orderId: id, codeVersion});
}
