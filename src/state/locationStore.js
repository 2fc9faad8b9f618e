// PLACEHOLDER
import { createStore } from "zustand";

export function createLocationStore() {
  return createStore(() => ({}));
}
