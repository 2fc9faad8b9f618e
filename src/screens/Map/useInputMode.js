import { useStore } from "zustand";
import { useStores } from "../../state/AppContext";

/** Returns how points are added, "tap", "center" or "walk". An unfinished walk holds the screen in its mode. */
export function useInputMode() {
  const { mapView, walk } = useStores();
  const chosenMode = useStore(mapView, (state) => state.mode);
  const isWalking = useStore(walk, (state) => state.phase !== "idle");
  return { mode: isWalking ? "walk" : chosenMode, isWalking };
}
