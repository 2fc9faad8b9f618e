import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useLocalizer, usePlatform, useStores } from "../../state/AppContext";
import { MAX_CONTENT_WIDTH, SHADOWS } from "../../utils/theme";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Icon } from "../Icon";
import { TONES } from "../tones";

const CONFIRMATION_DURATION_MS = 2500;
const READING_DURATION_MS = 7000;
const TOP_MARGIN = 8;

function ToastCard({ toast, onHide }) {
  const { haptics } = usePlatform();
  const { formatError } = useLocalizer();
  const { tone, action } = toast;
  const message = toast.message ?? formatError(toast.error);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration: 150 }));
    AccessibilityInfo.announceForAccessibility(message);
    if (tone === "error") {
      haptics.playError();
    }
    const timer = setTimeout(onHide, tone === "success" && !action ? CONFIRMATION_DURATION_MS : READING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [action, haptics, message, onHide, opacity, tone]);

  function handleAction() {
    onHide();
    action.onPress();
  }

  return (
    <Animated.View pointerEvents={action ? "auto" : "none"} style={[{ maxWidth: MAX_CONTENT_WIDTH }, fadeStyle]}>
      <View role="alert" className="flex-row gap-2 rounded-card bg-card px-4 py-3" style={SHADOWS.floating}>
        <Icon name={TONES[tone].icon} color={TONES[tone].color} />
        <View className="shrink items-start">
          <AppText variant="label">{message}</AppText>
          {action && <Button variant="plain" className="-mb-2.5 px-0" label={action.label} onPress={handleAction} />}
        </View>
      </View>
    </Animated.View>
  );
}

/** Shows the overlay store's toast level with the top bar, clear of the keyboard and of the controls at the bottom. */
export function Toast() {
  const { overlays } = useStores();
  const toast = useStore(overlays, (state) => state.toast);
  const insets = useSafeAreaInsets();
  if (!toast) {
    return null;
  }
  return (
    <View
      pointerEvents="box-none"
      className="absolute left-4 right-4 items-center"
      style={{ top: insets.top + TOP_MARGIN }}
    >
      <ToastCard key={toast.id} toast={toast} onHide={overlays.getState().hideToast} />
    </View>
  );
}
