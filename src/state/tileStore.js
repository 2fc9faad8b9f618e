// PLACEHOLDER
import { createStore } from "zustand";

export function createTileStore() {
  return createStore(() => ({ stopDownloads: async () => {}, reload: async () => {} }));
}
