import { createStore } from "zustand";

/** Holds the stack of open sheets and dialogs, and the current toast. */
export function createOverlayStore() {
  let nextId = 1;

  return createStore((set, get) => ({
    overlays: [],
    toast: null,

    /**
     * Shows `<Component {...props} onClose={…} />` above the screens, and resolves with the argument of `onClose`.
     * Opening the topmost component again, as a double press does, resolves with undefined.
     */
    openOverlay(Component, props = {}) {
      const { overlays } = get();
      if (overlays.findLast(({ isClosing }) => !isClosing)?.Component === Component) {
        return Promise.resolve(undefined);
      }
      return new Promise((resolve) => {
        set({ overlays: [...overlays, { id: nextId++, Component, props, resolve, isClosing: false }] });
      });
    },

    /** Resolves the overlay's promise and starts its exit animation, after which the host calls `removeOverlay`. */
    closeOverlay(id, result) {
      const { overlays } = get();
      overlays.find((overlay) => overlay.id === id)?.resolve(result);
      set({ overlays: overlays.map((overlay) => (overlay.id === id ? { ...overlay, isClosing: true } : overlay)) });
    },

    removeOverlay: (id) => set(({ overlays }) => ({ overlays: overlays.filter((overlay) => overlay.id !== id) })),

    /** Removes every overlay at once. Their promises stay pending, so the flows that opened them do not continue. */
    discardAllOverlays: () => set({ overlays: [] }),

    /** `tone` is "success", "info" or "error", and `action` is an optional `{ label, onPress }`. */
    showToast: (message, { tone = "success", action } = {}) => set({ toast: { id: nextId++, message, tone, action } }),

    /** Shows the user's text for a thrown value. A cancellation is the user's own choice and shows nothing. */
    showError(error) {
      if (error?.code !== "cancelled") {
        set({ toast: { id: nextId++, error, tone: "error" } });
      }
    },

    hideToast: () => set({ toast: null }),
  }));
}
