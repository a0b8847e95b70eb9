import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../types';

// The app probes its own server, so NetInfo's request to a third-party address is switched off.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network: NetworkMonitor = {
  // `isConnected` is null while the state is unknown.
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
