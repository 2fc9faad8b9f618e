import { useStore } from "zustand";
import { useStores } from "../../state/AppContext";

export function useTileStore(selector) {
  return useStore(useStores().tiles, selector);
}
