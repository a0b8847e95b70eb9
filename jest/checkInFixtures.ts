import assert from 'assert';
import {randomUUID} from 'crypto';
import type {StoreApi} from 'zustand';
import type {CheckInDevice} from '../src/db/checkInRecords';
import {ScanProcessor} from '../src/sync/ScanProcessor';
import {CheckInStore} from '../src/sync/CheckInStore';
import {createPassCode} from '../src/sync/passCode';
import type {ScannerGuest} from '../src/db/scan';
import {createMemoryStorage, nodeCrypto} from './nodeServices';
import {singleEntryRules} from './scannerCheckpoints';

export const eventSecret = 'a1'.repeat(32);
export const signingKey = 'c3'.repeat(32);

const originalEntry = {id: 'event-1'};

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

/**
 * Opens the gate that `device` has stored, as the app does after a start.
 * `processor`, and each function without a `checkpoint`, is for the original entry.
 */
export async function loadStore(device = createCheckInDevice()) {
  const checkIns = new CheckInStore(device, {userId: 'user-1', eventId: 'event-1'});
  await checkIns.loadQueue();
  await checkIns.loadGuests();
  function getStored({id: checkpointId}: {id: string}) {
    const stored = checkIns.list.checkpoints.find(({id}) => id === checkpointId);
    assert(stored, `checkpoint ${checkpointId} is not in the stored list`);
    return stored;
  }
  const createProcessor = (checkpoint = originalEntry) =>
    new ScanProcessor(checkIns, 'Musa Garba', getStored(checkpoint));
  return {
    device,
    checkIns,
    processor: createProcessor(),
    createProcessor,
    getCounts: (checkpoint = originalEntry) => checkIns.counter.getCounts(getStored(checkpoint)),
    findCheckIn: (guestId: string, checkpoint = originalEntry) =>
      checkIns.findCheckIn(guestId, getStored(checkpoint)),
  };
}

/** Saves a last page, which by default has one entry and no changed guest. */
export function downloadList(checkIns: CheckInStore, overrides = {}, clockOffsetMs = 0) {
  const page = {
    ...singleEntryRules,
    eventSecret,
    signingKey,
    guests: [],
    version: checkIns.list.cursor.afterVersion + 1,
    hasMore: false,
    serverTime: new Date().toISOString(),
    ...overrides,
  };
  return checkIns.saveListPage(page, clockOffsetMs);
}

/** Opens a gate that has downloaded `guests`. */
export async function createGate(
  guests: ScannerGuest[],
  {secret = eventSecret, device = createCheckInDevice(), rules = singleEntryRules} = {},
) {
  const loaded = await loadStore(device);
  await downloadList(loaded.checkIns, {
    ...rules,
    eventSecret: secret,
    guests,
    version: guests.length,
  });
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
