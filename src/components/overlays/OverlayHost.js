import { createContext, useContext, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { useStore } from "zustand";
import { useStores } from "../../state/AppContext";
import { Toast } from "./Toast";

const TRANSITION_DURATION_MS = 200;

const TransitionContext = createContext(null);

/** Returns the enclosing overlay's shared value, which animates from 0 (hidden) to 1 (shown). */
export function useOverlayTransition() {
  return useContext(TransitionContext);
}

function OverlayLayer({ overlay, isActive }) {
  const { closeOverlay, removeOverlay } = useStores().overlays.getState();
  const { id, Component, props, isClosing } = overlay;
  const transition = useSharedValue(0);

  useEffect(() => {
    transition.set(withTiming(isClosing ? 0 : 1, { duration: TRANSITION_DURATION_MS }));
    if (isClosing) {
      const timer = setTimeout(() => removeOverlay(id), TRANSITION_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [id, isClosing, removeOverlay, transition]);

  function handleClose(result) {
    Keyboard.dismiss();
    closeOverlay(id, result);
  }

  return (
    <View style={StyleSheet.absoluteFill} pointerEvents={isClosing ? "none" : "auto"} aria-hidden={!isActive}>
      <TransitionContext value={transition}>
        <Component {...props} onClose={handleClose} />
      </TransitionContext>
    </View>
  );
}

/**
 * Draws sheets, dialogs and the toast above `children`. They are plain views because iOS cannot present a share sheet,
 * a picker or another Modal while a Modal is closing, and a Modal would cover the toast.
 */
export function OverlayHost({ children }) {
  const overlays = useStore(useStores().overlays, (state) => state.overlays);
  const activeOverlay = overlays.findLast(({ isClosing }) => !isClosing);
  return (
    <View className="flex-1 overflow-hidden">
      <View className="flex-1" collapsable={false} aria-hidden={activeOverlay !== undefined}>
        {children}
      </View>
      {overlays.map((overlay) => (
        <OverlayLayer key={overlay.id} overlay={overlay} isActive={overlay === activeOverlay} />
      ))}
      <Toast />
    </View>
  );
}
