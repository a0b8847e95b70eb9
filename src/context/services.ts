import {onlineManager} from '@tanstack/react-query';
import {createContext, useContext} from 'react';
import {createStore, useStore, type StoreApi} from 'zustand';
import {createApiClient, type ApiClient} from '../api/client';
import type {Schemas} from '../api/types';
import type {Usher} from '../db/ushers';
import type {DeviceServices} from '../device/types';
import {createSessionStore, type SessionState} from './sessionStore';
import {createUsherStore, type UsherState} from './usherStore';

/** The objects that live as long as the app. */
export interface Services {
  device: DeviceServices;
  api: ApiClient;
  sessionStore: StoreApi<SessionState>;
  usherStore: StoreApi<UsherState>;
  /** Holds a received link until a screen can open it. */
  linkStore: StoreApi<{pendingUrl?: string}>;
  /** Shows the user a failure that no screen handles. */
  reportError: (error: unknown) => void;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function createServices(
  device: DeviceServices,
  apiUrl: string,
  reportError: Services['reportError'],
): Services {
  const sessionStore = createSessionStore(device);
  return {
    device,
    api: createSessionClient(apiUrl, sessionStore),
    sessionStore,
    usherStore: createUsherStore(device),
    linkStore: createStore(() => ({})),
    reportError,
  };
}

/** Returns `services` with the session of `usher` in place of the signed-in user's. */
export function createUsherServices(services: Services, usher: Usher): Services {
  const sessionStore = createStore<SessionState>(() => ({
    ...services.sessionStore.getState(),
    session: usher,
    endSession: () => services.usherStore.getState().recordStop(usher.user.id, 'expired'),
  }));
  return {...services, sessionStore, api: createSessionClient(services.api.baseUrl, sessionStore)};
}

function createSessionClient(baseUrl: string, sessionStore: Services['sessionStore']): ApiClient {
  return createApiClient({
    baseUrl,
    getToken: () => sessionStore.getState().session?.token,
    onSessionRejected: () => sessionStore.getState().endSession(),
    onReachabilityChange: isReachable => onlineManager.setOnline(isReachable),
  });
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('ServicesContext has no provider');
  }
  return services;
}

export function useDevice(): DeviceServices {
  return useServices().device;
}

export function useApiClient(): ApiClient {
  return useServices().api;
}

export function useErrorReporter(): Services['reportError'] {
  return useServices().reportError;
}

export function useLinkStore(): Services['linkStore'] {
  return useServices().linkStore;
}

export function useSession<Selected>(selector: (state: SessionState) => Selected): Selected {
  return useStore(useServices().sessionStore, selector);
}

export function useUshers<Selected>(selector: (state: UsherState) => Selected): Selected {
  return useStore(useServices().usherStore, selector);
}

export function useIsUsher(): boolean {
  return useUshers(state => state.usher !== undefined);
}

/** Returns the signed-in user. Only the screens behind sign-in may call it. */
export function useCurrentUser(): Schemas['User'] {
  const user = useSession(state => state.session?.user);
  if (!user) {
    throw new Error('useCurrentUser was called without a session');
  }
  return user;
}
