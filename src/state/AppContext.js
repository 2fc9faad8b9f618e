import { createContext, useContext } from "react";
import { useStore } from "zustand";

/** Holds `{ platform, services, stores }`. */
export const AppContext = createContext(null);

export function usePlatform() {
  return useContext(AppContext).platform;
}

export function useServices() {
  return useContext(AppContext).services;
}

export function useStores() {
  return useContext(AppContext).stores;
}

export function useSettings(selector) {
  return useStore(useStores().settings, selector);
}

/** Returns `t` and the formatting functions, and renders again when the language or a unit changes. */
export function useLocalizer() {
  return useStore(useStores().localizer);
}
