// PLACEHOLDER
import { createStore } from "zustand";

export function createSearchHistoryStore() {
  return createStore(() => ({}));
}
