import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from '../services';

export const deviceNetwork: Network = {
  watchConnection(listener) {
    // isInternetReachable is false on a LAN without internet, where the server may be reachable.
    const reportState = (state: NetworkState) => listener(state.isConnected !== false);
    void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
