import {randomUUID} from 'crypto';
import type {StoreApi} from 'zustand';
import type {CheckInDevice} from '../src/db/checkInRecords';
import {Checker} from '../src/sync/Checker';
import {Gate} from '../src/sync/Gate';
import {createPassCode} from '../src/sync/passCode';
import type {ScannerGuest} from '../src/sync/scan';
import {createMemoryStorage, nodeCrypto} from './nodeServices';

export const eventSecret = 'a1'.repeat(32);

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
export async function loadGate(device = createCheckInDevice()) {
  const gate = new Gate(device, {userId: 'user-1', eventId: 'event-1'});
  await gate.loadQueue();
  await gate.loadGuests();
  return {device, gate, checker: new Checker(gate, 'Musa Garba')};
}

/** Opens a gate that has downloaded `guests`. */
export async function createGate(
  guests: ScannerGuest[],
  {secret = eventSecret, device = createCheckInDevice()} = {},
) {
  const loaded = await loadGate(device);
  const serverTime = new Date().toISOString();
  await loaded.gate.saveListPage(
    {eventSecret: secret, guests, version: guests.length, hasMore: false, serverTime},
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
