import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useApiClient, useDevice} from '../context/services';
import type {ApiClient} from './client';

const probeIntervalMs = 3000;

/** Whether the server is reachable. A connected Wi-Fi network without a route counts as offline. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Whether the app is in the foreground. Polls, streams and the camera stop when it is not. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** The client reports the outcome of every request, so the probe needs no handler. */
export function probeServer(api: ApiClient): void {
  api.sendRequest('get', '/healthz', {}).catch(() => {});
}

/** Keeps both values current, probing the server while it is unreachable. Mount it once. */
export function useConnectivityMonitor(): void {
  const {network} = useDevice();
  const api = useApiClient();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();

  useEffect(
    () => network.subscribe(isConnected => onlineManager.setOnline(isConnected)),
    [network],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isOnline || !isAppActive) {
      return;
    }
    const timer = setInterval(() => probeServer(api), probeIntervalMs);
    return () => clearInterval(timer);
  }, [api, isOnline, isAppActive]);
}
