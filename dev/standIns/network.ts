import type {NetworkMonitor} from '../../src/device/types';

const channelName = 'airplane-mode';

/** The state is a cookie, so the preview's proxy sees it and drops the app's requests. */
export function isAirplaneModeOn(): boolean {
  return document.cookie.includes('airplaneMode=true');
}

export function setAirplaneMode(isOn: boolean): void {
  document.cookie = `airplaneMode=${isOn}; path=/`;
  const channel = new BroadcastChannel(channelName);
  channel.postMessage(isOn);
  channel.close();
}

export const network: NetworkMonitor = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine && !isAirplaneModeOn());
    const channel = new BroadcastChannel(channelName);
    channel.addEventListener('message', reportState);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      channel.close();
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};
