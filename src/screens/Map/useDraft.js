import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useStores } from "../../state/AppContext";

/** Selects from the draft store. An object or array result renders again only when one of its values changes. */
export function useDraft(selector) {
  return useStore(useStores().draft, useShallow(selector));
}

/** Selects from the draft as it was before the drag in progress, so that a drag step renders nothing. */
export function useSettledDraft(selector) {
  return useDraft((state) => selector(state.drag?.startDraft ?? state));
}

export function useDraftActions() {
  return useStores().draft.getState();
}
