import {onlineManager} from '@tanstack/react-query';
import {createContext, useContext} from 'react';
import {createStore, useStore, type StoreApi} from 'zustand';
import {createApiClient, type ApiClient} from '../api/client';
import type {Schemas} from '../api/types';
import type {DeviceServices} from '../device/types';
import {createSessionStore, type SessionState} from './sessionStore';

/** The objects that live as long as the app. */
export interface Services {
  device: DeviceServices;
  api: ApiClient;
  sessionStore: StoreApi<SessionState>;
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
  const api = createApiClient({
    baseUrl: apiUrl,
    getToken: () => sessionStore.getState().session?.token,
    onSessionRejected: () => sessionStore.getState().endSession(),
    onReachabilityChange: isReachable => onlineManager.setOnline(isReachable),
  });
  return {device, api, sessionStore, linkStore: createStore(() => ({})), reportError};
}

function useServices(): Services {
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

/** Returns the signed-in user. Only the screens behind sign-in may call it. */
export function useCurrentUser(): Schemas['User'] {
  const user = useSession(state => state.session?.user);
  if (!user) {
    throw new Error('useCurrentUser was called without a session');
  }
  return user;
}
