import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type PropsWithChildren} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useStore} from 'zustand';
import {useConnectivityMonitor} from '../api/connectivity';
import {createQueryClient} from '../api/queryClient';
import {useSignOutSender, useUsherSignOutSender} from '../api/signOut';
import {showErrorToast, ToastHost} from '../components/overlays/Toast';
import {upgradeStorage} from '../db/upgradeStorage';
import type {DeviceServices} from '../device/types';
import {i18n} from '../locales/i18n';
import {CheckInProvider} from './CheckInProvider';
import {createServices, ServicesContext, useDevice, useUshers} from './services';
import {UsherScope} from './UsherScope';

export interface AppProps {
  deviceServices: DeviceServices;
  apiUrl: string;
}

export function AppProviders({deviceServices, apiUrl, children}: PropsWithChildren<AppProps>) {
  const [services] = useState(() => createServices(deviceServices, apiUrl, showErrorToast));
  const {isRestored, session, restoreSession} = useStore(services.sessionStore);
  const {isRestored: areUshersRestored, restoreUshers} = useStore(services.usherStore);
  const {SafeAreaProvider, display, links} = deviceServices;
  const userId = session?.user.id;

  useEffect(() => {
    display.lockOrientation('portrait');
    // A storage failure must not keep the app from starting.
    upgradeStorage(deviceServices).then(restoreSession, restoreSession);
    restoreUshers();
  }, [deviceServices, display, restoreSession, restoreUshers]);

  useEffect(
    () => links.subscribe(pendingUrl => services.linkStore.setState({pendingUrl})),
    [links, services],
  );

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            {isRestored && areUshersRestored && (
              <UserScope key={userId} userId={userId}>
                {children}
              </UserScope>
            )}
            <ToastHost />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}

/** Holds the state of one user. It is remounted on sign-in and sign-out, so none of it carries over. */
function UserScope({userId, children}: PropsWithChildren<{userId?: string}>) {
  const device = useDevice();
  const [queryClient] = useState(() => createQueryClient(device, userId));
  useConnectivityMonitor();
  useSignOutSender();
  useUsherSignOutSender();
  const usher = useUshers(state => state.usher);
  const screens = usher ? (
    <UsherScope key={usher.user.id} usher={usher}>
      {children}
    </UsherScope>
  ) : (
    children
  );
  return (
    <QueryClientProvider client={queryClient}>
      {userId ? <CheckInProvider>{screens}</CheckInProvider> : screens}
    </QueryClientProvider>
  );
}
