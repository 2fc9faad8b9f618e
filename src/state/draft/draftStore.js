// PLACEHOLDER
import { createStore } from "zustand";

export function createDraftStore() {
  return createStore(() => ({}));
}
