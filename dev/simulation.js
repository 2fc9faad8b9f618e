import { createStore } from "zustand";
import { persist } from "zustand/middleware";
import { AppError } from "../src/utils/AppError";

/** The conditions that the stand-ins simulate and the dev panel sets. */
export const simulation = createStore(
  persist(
    () => ({
      isOnline: true,
      position: { lat: 47.0229, lng: -99.1686 },
      locationPermission: "granted", // "granted", "coarse" or "denied"
      areLocationServicesEnabled: true,
      gpsSignal: "good", // "good", "weak" or "none"
      cameraPermission: "granted", // "granted" or "denied"
      isStoreReachable: true,
      purchaseOutcome: "succeed", // "succeed", "cancel", "pending", "fail" or "timeout"
      isDiskFull: false,
      textScale: 1,
    }),
    { name: "preview-simulation" },
  ),
);

export function throwIfDiskFull() {
  if (simulation.getState().isDiskFull) {
    throw new AppError("disk_full", "simulation.isDiskFull is true");
  }
}
