// PLACEHOLDER
import { createStore } from "zustand";

export function createEntitlementStore() {
  return createStore(() => ({}));
}
