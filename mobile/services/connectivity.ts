import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Connectivity {
  /** Calls `listener` with the current state and each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

// `isInternetReachable` is ignored because a server on the local network needs no internet.
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const deviceConnectivity: Connectivity = {
  subscribe(listener) {
    let isInitialStateStale = false;
    const subscription = addNetworkStateListener((state) => {
      isInitialStateStale = true;
      listener(isConnected(state));
    });
    void getNetworkStateAsync().then((state) => {
      if (!isInitialStateStale) listener(isConnected(state));
    });
    return () => {
      isInitialStateStale = true;
      subscription.remove();
    };
  },
};
