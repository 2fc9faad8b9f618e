// PLACEHOLDER
import { createStore } from "zustand";

export function createLibraryStore() {
  return createStore(() => ({}));
}
