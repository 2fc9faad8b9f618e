import { createListeners } from "./listeners";

/** Records every request. While online, `respond(url, options)` answers it. */
export function createFakeNetwork(respond = async () => new Response(null, { status: 404 })) {
  const connectivityListeners = createListeners();
  const requestedUrls = [];
  let isOnline = true;
  return {
    async fetch(url, options) {
      requestedUrls.push(url);
      if (!isOnline) {
        throw new TypeError(`request to ${url} failed: the network is off`);
      }
      return respond(url, options);
    },
    getIsOnline: async () => isOnline,
    subscribeToConnectivity: connectivityListeners.subscribe,

    requestedUrls,
    setOnline(value) {
      isOnline = value;
      connectivityListeners.emit(value);
    },
  };
}
