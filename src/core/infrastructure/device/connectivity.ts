import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity } from '../../application/ports/deviceServices';
import { appLifecycle } from './appLifecycle';

// By default netinfo polls a Google URL from its first use on. No other module may import it.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Ignores `isInternetReachable`, because a server on a LAN needs no internet access. While the
 * network type is unknown, netinfo reports `isConnected` false whatever the real state is.
 */
function isConnected(state: NetInfoState): boolean {
  return state.type === 'unknown' || state.isConnected;
}

export const connectivity: Connectivity = {
  // `fetch` would return a cached state.
  isOnline: async () => isConnected(await NetInfo.refresh()),
  subscribe(listener) {
    const subscriptions = [
      NetInfo.addEventListener(state => listener(isConnected(state))),
      // iOS sends no updates while the app is in the background. `refresh` calls the listeners.
      appLifecycle.subscribe(status => status === 'active' && NetInfo.refresh()),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  },
};
