// PLACEHOLDER
import { createStore } from "zustand";

export function createBackupStore() {
  return createStore(() => ({}));
}
