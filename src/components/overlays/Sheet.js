import { Keyboard, ScrollView, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLocalizer, useStores } from "../../state/AppContext";
import { COLORS, MAX_CONTENT_WIDTH } from "../../utils/theme";
import { AppText } from "../AppText";
import { IconButton } from "../IconButton";
import { KeyboardAvoider } from "../KeyboardAvoider";
import { useIsShortScreen } from "../useIsShortScreen";
import { Backdrop } from "./Backdrop";
import { Dialog } from "./Dialog";
import { useOverlayTransition } from "./OverlayHost";

const DISMISS_DRAG_DISTANCE = 80;
const SLIDE_DISTANCE = 120;
// Keeps the title of a full-height sheet below a toast.
const TOP_MARGIN = 36;
const FRAME_STYLE = { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center", flexShrink: 1 };

/**
 * A bottom sheet, for a component that `openOverlay` shows. Dismissing it calls `onClose()`, after a question when
 * `hasUnsavedInput`. The content scrolls and `footer` stays above the keyboard; pass `isScrollable={false}` when the
 * content is a list of its own.
 */
export function Sheet({ title, subtitle, footer, hasUnsavedInput = false, isScrollable = true, onClose, children }) {
  const { t } = useLocalizer();
  const { openOverlay } = useStores().overlays.getState();
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const transition = useOverlayTransition();
  const dragOffset = useSharedValue(0);

  function confirmDiscard() {
    Keyboard.dismiss();
    return openOverlay(Dialog, {
      title: t("common.discard.title"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      isDestructive: true,
    });
  }

  async function dismissSheet() {
    if (!hasUnsavedInput || (await confirmDiscard())) {
      onClose();
    }
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(12)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0));
      if (translationY > DISMISS_DRAG_DISTANCE) {
        dismissSheet();
      }
    });

  const slideStyle = useAnimatedStyle(() => ({
    opacity: transition.get(),
    transform: [{ translateY: (1 - transition.get()) * SLIDE_DISTANCE + dragOffset.get() }],
  }));

  return (
    <>
      <Backdrop onDismiss={dismissSheet} />
      <KeyboardAvoider pointerEvents="box-none" keyboardVerticalOffset={-insets.bottom}>
        <View pointerEvents="box-none" className="flex-1 justify-end" style={{ paddingTop: insets.top + TOP_MARGIN }}>
          <Animated.View style={[FRAME_STYLE, slideStyle]}>
            <View
              role="dialog"
              aria-modal
              className="shrink rounded-t-panel bg-background"
              style={{ paddingBottom: insets.bottom }}
            >
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} className="gap-1 px-4 pb-2 pt-2">
                  <View className="h-1 w-10 self-center rounded-full bg-disabled" />
                  <View className="flex-row items-center gap-3">
                    <View className="flex-1">
                      <AppText
                        role="heading"
                        variant="heading"
                        className={isShortScreen ? "text-[1.1875rem] leading-[1.625rem]" : ""}
                        numberOfLines={2}
                      >
                        {title}
                      </AppText>
                      {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
                    </View>
                    <IconButton
                      variant="muted"
                      icon="close"
                      color={COLORS.ink}
                      label={t("common.close")}
                      onPress={dismissSheet}
                    />
                  </View>
                </View>
              </GestureDetector>
              {isScrollable ? (
                <ScrollView contentContainerClassName="gap-3 px-4 pb-3 pt-1" keyboardShouldPersistTaps="handled">
                  {children}
                </ScrollView>
              ) : (
                children
              )}
              {footer && <View className="gap-2 px-4 pb-3 pt-2">{footer}</View>}
            </View>
          </Animated.View>
        </View>
      </KeyboardAvoider>
    </>
  );
}
