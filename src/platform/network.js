import { fetch } from "expo/fetch";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

function isOnlineState({ isConnected, isInternetReachable }) {
  return isConnected === true && isInternetReachable !== false;
}

export const network = {
  /** The only way in which the app's own code makes a request. */
  fetch: (url, options) => fetch(url, options),

  getIsOnline: async () => isOnlineState(await getNetworkStateAsync()),

  /** Calls `listener(isOnline)` on each change, and returns the function that unsubscribes. */
  subscribeToConnectivity(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnlineState(state)));
    return () => subscription.remove();
  },
};
