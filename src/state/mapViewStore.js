// PLACEHOLDER
import { createStore } from "zustand";

export function createMapViewStore() {
  return createStore(() => ({}));
}
