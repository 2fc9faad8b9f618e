// PLACEHOLDER
import { createStore } from "zustand";

export function createWalkStore() {
  return createStore(() => ({}));
}
