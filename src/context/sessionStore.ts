import {createStore, type StoreApi} from 'zustand';
import type {Schemas} from '../api/types';
import {openPasses} from '../db/passes';
import {openSavedOrders} from '../db/savedOrders';
import {deleteCachedQueries} from '../db/queryCache';
import {openSession} from '../db/session';
import type {DeviceServices} from '../device/types';

export interface SessionState {
  /** False until the stored session has been read. */
  isRestored: boolean;
  session?: Schemas['Session'];
  restoreSession(): Promise<void>;
  startSession(session: Schemas['Session']): Promise<void>;
  updateUser(user: Schemas['User']): Promise<void>;
  endSession(): Promise<void>;
}

export function createSessionStore(device: DeviceServices): StoreApi<SessionState> {
  const record = openSession(device.secureStorage);

  return createStore<SessionState>((set, get) => ({
    isRestored: false,
    async restoreSession() {
      // An unreadable keychain entry, as after a restore onto another phone, leads to Sign-in.
      const session = await record.read().catch(() => undefined);
      set({session, isRestored: true});
    },
    async startSession(session) {
      await record.write(session);
      set({session});
    },
    async updateUser(user) {
      const {session, startSession} = get();
      if (session) {
        await startSession({...session, user});
      }
    },
    async endSession() {
      const userId = get().session?.user.id;
      set({session: undefined});
      await record.remove();
      await deleteCachedQueries(device);
      if (userId) {
        await openPasses(device.secureStorage, userId).remove();
        await openSavedOrders(device.secureStorage, userId).remove();
      }
    },
  }));
}
