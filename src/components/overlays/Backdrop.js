import { Pressable, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useBackButton } from "../useBackButton";
import { useOverlayTransition } from "./OverlayHost";

/** Dims the screen behind an overlay, and calls `onDismiss` for a tap on it or for Android's back button. */
export function Backdrop({ onDismiss }) {
  const transition = useOverlayTransition();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: transition.get() }));
  useBackButton(onDismiss);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable accessible={false} tabIndex={-1} className="flex-1 bg-black/50" onPress={() => onDismiss()} />
    </Animated.View>
  );
}
