import {focusManager, onlineManager} from '@tanstack/react-query';
import {createContext, useContext, useEffect, useState, type PropsWithChildren} from 'react';
import {CheckInSession, type SyncedStore} from '../sync/CheckInSession';
import {ServicesContext, useApiClient, useCurrentUser, useDevice} from './services';

const CheckInContext = createContext<CheckInSession | undefined>(undefined);

/** Owns the signed-in user's gates, so their queues drain while the scanner is closed. */
export function CheckInProvider({children}: PropsWithChildren) {
  const api = useApiClient();
  const device = useDevice();
  const userId = useCurrentUser().id;
  const sessionStore = useContext(ServicesContext)?.sessionStore;
  const [checkIns] = useState(() => new CheckInSession(api, device, userId));

  useEffect(() => {
    checkIns.startSession();
    const unsubscribeFunctions = [
      onlineManager.subscribe(isOnline => isOnline && checkIns.syncNow()),
      focusManager.subscribe(isAppActive => isAppActive && checkIns.syncNow()),
      sessionStore?.subscribe(({session}) => !session && checkIns.signOut()),
    ];
    return () => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe?.());
      checkIns.stopSession();
    };
  }, [checkIns, sessionStore]);

  return <CheckInContext value={checkIns}>{children}</CheckInContext>;
}

export function useCheckInSession(): CheckInSession {
  const checkIns = useContext(CheckInContext);
  if (!checkIns) {
    throw new Error('CheckInContext has no provider');
  }
  return checkIns;
}

export function useCheckInStore(eventId: string): SyncedStore {
  return useCheckInSession().getStore(eventId);
}
