import {randomUUID} from 'crypto';
import type {StoreApi} from 'zustand';
import type {CheckInDevice} from '../src/db/checkInRecords';
import {ScanProcessor} from '../src/sync/ScanProcessor';
import {CheckInStore} from '../src/sync/CheckInStore';
import {createPassCode} from '../src/sync/passCode';
import type {ScannerGuest} from '../src/db/scan';
import {createMemoryStorage, nodeCrypto} from './nodeServices';

export const eventSecret = 'a1'.repeat(32);
export const signingKey = 'c3'.repeat(32);

export function buildScannerGuest(overrides: Partial<ScannerGuest> = {}): ScannerGuest {
  return {
    id: randomUUID(),
    name: 'Chiamaka Nwosu',
    status: 'accepted',
    partySize: 2,
    scans: [],
    ...overrides,
  };
}

export function getPassCode(guest: ScannerGuest, secret = eventSecret): string {
  return createPassCode(nodeCrypto, secret, guest.id);
}

export function createCheckInDevice(): CheckInDevice {
  return {storage: createMemoryStorage(), secureStorage: createMemoryStorage(), crypto: nodeCrypto};
}

/** Opens the gate that `device` has stored, as the app does after a start. */
export async function loadStore(device = createCheckInDevice()) {
  const checkIns = new CheckInStore(device, {userId: 'user-1', eventId: 'event-1'});
  await checkIns.loadQueue();
  await checkIns.loadGuests();
  return {device, checkIns, processor: new ScanProcessor(checkIns, 'Musa Garba')};
}

/** Opens a gate that has downloaded `guests`. */
export async function createGate(
  guests: ScannerGuest[],
  {secret = eventSecret, device = createCheckInDevice()} = {},
) {
  const loaded = await loadStore(device);
  const serverTime = new Date().toISOString();
  await loaded.checkIns.saveListPage(
    {eventSecret: secret, signingKey, guests, version: guests.length, hasMore: false, serverTime},
    0,
  );
  return loaded;
}

/** Resolves once `isSatisfied` holds. It is evaluated now and on each change of `store`. */
export function waitForState<State>(
  store: StoreApi<State>,
  isSatisfied: (state: State) => unknown,
): Promise<void> {
  return new Promise(resolve => {
    const checkState = (state: State) => {
      if (isSatisfied(state)) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = store.subscribe(checkState);
    checkState(store.getState());
  });
}
