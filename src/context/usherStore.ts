import {createStore, type StoreApi} from 'zustand';
import {openUshers, type StopReason, type StoredUshers, type Usher} from '../db/ushers';
import type {DeviceServices} from '../device/types';

export interface UsherState extends StoredUshers {
  /** False until the stored ushers have been read. */
  isRestored: boolean;
  restoreUshers(): Promise<void>;
  /** Gives the phone to `usher`, or back to its own user. The current usher becomes a former one. */
  replaceUsher(usher: Usher | undefined): Promise<void>;
  recordStop(userId: string, stopReason: StopReason): Promise<void>;
  removeFormerUsher(userId: string): Promise<void>;
}

export function createUsherStore(device: DeviceServices): StoreApi<UsherState> {
  const record = openUshers(device.secureStorage);
  let lastUpdate = Promise.resolve();

  return createStore<UsherState>((set, get) => {
    /** Updates run in turn, so that none overwrites another's write. */
    function updateUshers(update: (current: StoredUshers) => StoredUshers): Promise<void> {
      async function applyUpdate() {
        const ushers = update(get());
        await record.write(ushers);
        set(ushers);
      }
      lastUpdate = lastUpdate.then(applyUpdate, applyUpdate);
      return lastUpdate;
    }

    return {
      isRestored: false,
      formerUshers: [],
      async restoreUshers() {
        set({...(await record.read().catch(() => undefined)), isRestored: true});
      },
      replaceUsher: nextUsher =>
        updateUshers(({usher, formerUshers}) => ({
          usher: nextUsher,
          // A repeated claim returns an usher whom the phone already has.
          formerUshers: formerUshers
            .concat(usher ?? [])
            .filter(({user}) => user.id !== nextUsher?.user.id),
        })),
      recordStop: (userId, stopReason) =>
        updateUshers(({usher, formerUshers}) => ({
          usher: usher?.user.id === userId && !usher.stopReason ? {...usher, stopReason} : usher,
          formerUshers,
        })),
      removeFormerUsher: userId =>
        updateUshers(({usher, formerUshers}) => ({
          usher,
          formerUshers: formerUshers.filter(({user}) => user.id !== userId),
        })),
    };
  });
}
