import { clamp } from "es-toolkit";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useLocalizer, usePlatform, useStores } from "../../state/AppContext";
import { COLORS, MAX_CONTENT_WIDTH, SHADOWS } from "../../utils/theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { TapTarget } from "../TapTarget";
import { TONES } from "../tones";

const MIN_DURATION_MS = 2500;
const MAX_DURATION_MS = 7000;
const DURATION_PER_CHARACTER_MS = 90;
const TOP_MARGIN = 6;
const FRAME_STYLE = { width: "100%", maxWidth: MAX_CONTENT_WIDTH };

function ToastCard({ toast, onHide }) {
  const { haptics } = usePlatform();
  const { t, formatError } = useLocalizer();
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
    const readingDurationMs = clamp(message.length * DURATION_PER_CHARACTER_MS, MIN_DURATION_MS, MAX_DURATION_MS);
    const timer = setTimeout(onHide, tone === "success" && !action ? readingDurationMs : MAX_DURATION_MS);
    return () => clearTimeout(timer);
  }, [action, haptics, message, onHide, opacity, tone]);

  function handleAction() {
    onHide();
    action.onPress();
  }

  return (
    <Animated.View pointerEvents={action ? "auto" : "none"} style={[FRAME_STYLE, fadeStyle]}>
      <View
        role="alert"
        className="min-h-[52px] flex-row items-center gap-2.5 rounded-card px-3.5 py-1.5"
        style={[SHADOWS.floating, { backgroundColor: TONES[tone].color }]}
      >
        <Icon name={TONES[tone].icon} color={COLORS.white} />
        <View className="flex-1 items-start">
          <AppText variant="label" className="py-0.5 text-[0.875rem] leading-[1.1875rem] text-white">
            {message}
          </AppText>
          {action && (
            <TapTarget aria-label={action.label} className="-mb-1 min-h-touch justify-center" onPress={handleAction}>
              <AppText className="font-bold text-white underline">{action.label}</AppText>
            </TapTarget>
          )}
        </View>
        {action && (
          <IconButton
            variant="plain"
            icon="close"
            color={COLORS.white}
            className="-mx-2.5 self-start"
            label={t("common.close")}
            onPress={onHide}
          />
        )}
      </View>
    </Animated.View>
  );
}

/**
 * Shows the overlay store's toast over the top bar, clear of the keyboard and of the controls at the bottom. Two lines
 * fit above a screen's title, and the tone's solid colour sets it apart from the white content. It passes touches to
 * the bar unless it has an action.
 */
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
      className="absolute left-2.5 right-2.5 items-center"
      style={{ top: insets.top + TOP_MARGIN }}
    >
      <ToastCard key={toast.id} toast={toast} onHide={overlays.getState().hideToast} />
    </View>
  );
}
