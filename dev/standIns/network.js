import { respondWithLocalTile } from "../map/localTiles";
import { simulation } from "../simulation";
import { respondToLayerRequest } from "./layerServer";

export const PREVIEW_HIGH_DETAIL_SOURCE = {
  urlTemplate: "https://imagery.example.test/{z}/{x}/{y}.jpg",
  attribution: "Preview imagery",
  maxZoom: 19,
  allowsDownloads: true,
};
const HIGH_DETAIL_URL_PATTERN = /^https:\/\/imagery\.example\.test\/(\d+)\/(\d+)\/(\d+)\.jpg$/;

/** Answers every request inside the page. The browser's own offline switch counts as the dev panel's does. */
export function createPreviewNetwork() {
  window.addEventListener("online", () => simulation.setState({ isOnline: true }));
  window.addEventListener("offline", () => simulation.setState({ isOnline: false }));

  return {
    async fetch(url) {
      if (!simulation.getState().isOnline) {
        throw new TypeError(`request to ${url} failed: the simulated network is off`);
      }
      const [z, x, y] = url.match(HIGH_DETAIL_URL_PATTERN)?.slice(1).map(Number) ?? [];
      return z === undefined ? respondToLayerRequest(url) : respondWithLocalTile({ z, x, y });
    },
    getIsOnline: async () => simulation.getState().isOnline,
    subscribeToConnectivity: (listener) =>
      simulation.subscribe(({ isOnline }, previousState) => {
        if (isOnline !== previousState.isOnline) {
          listener(isOnline);
        }
      }),
  };
}
