import { createStore } from "zustand";
import { simulation } from "../simulation";

const FIX_INTERVAL_MS = 1000;
const ACCURACIES_M = { good: 3, weak: 24, coarse: 2000 };

const listeners = new Set();
let receiverTimeMs = 0;

/** `fixes` is what remains of the simulated walk. While it is empty, the position stands still. */
export const walkPlayback = createStore(() => ({ fixes: [], speedFactor: 1 }));

function emitFix(fix) {
  const { areLocationServicesEnabled, gpsSignal, locationPermission } = simulation.getState();
  if (areLocationServicesEnabled && gpsSignal !== "none" && locationPermission !== "denied") {
    const accuracyM = ACCURACIES_M[locationPermission === "coarse" ? "coarse" : gpsSignal];
    [...listeners].forEach((listener) =>
      listener({ lat: fix.lat, lng: fix.lng, accuracyM, timestampMs: receiverTimeMs }),
    );
  }
}

// A faster walk runs the receiver's clock faster too, so that the app sees one fix a second at walking speed.
function advanceReceiver() {
  const { fixes, speedFactor } = walkPlayback.getState();
  const delayMs = fixes.length > 0 ? FIX_INTERVAL_MS / speedFactor : FIX_INTERVAL_MS;
  if (fixes.length > 0) {
    simulation.setState({ position: { lat: fixes[0].lat, lng: fixes[0].lng } });
    walkPlayback.setState({ fixes: fixes.slice(1) });
  }
  receiverTimeMs = Math.max(Date.now(), receiverTimeMs + FIX_INTERVAL_MS);
  emitFix(simulation.getState().position);
  setTimeout(advanceReceiver, delayMs);
}

export function createPreviewLocation() {
  const getPermission = async () => simulation.getState().locationPermission;
  advanceReceiver();
  return {
    areServicesEnabled: async () => simulation.getState().areLocationServicesEnabled,
    getPermission,
    requestPermission: getPermission,
    async watchPosition(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
