import {createStore, type StoreApi} from 'zustand';
import {deleteCachedQueries} from '../api/queryClient';
import type {Schemas} from '../api/types';
import {openRecord} from '../db/storedRecord';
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
  const record = openRecord<Schemas['Session']>(device.secureStorage, 'session');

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
      set({session: undefined});
      await record.remove();
      await deleteCachedQueries(device.storage);
    },
  }));
}
