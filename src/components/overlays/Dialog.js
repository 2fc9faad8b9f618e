import { ScrollView, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useLocalizer } from "../../state/AppContext";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { IconTile } from "../IconTile";
import { useIsShortScreen } from "../useIsShortScreen";
import { Backdrop } from "./Backdrop";
import { useOverlayTransition } from "./OverlayHost";

const FRAME_STYLE = { width: "100%", maxWidth: 340, flexShrink: 1 };

/** Asks for a confirmation, and closes with true or false. `cancelLabel={null}` leaves only the confirm button. */
export function Dialog({ icon, title, message, confirmLabel, cancelLabel, isDestructive = false, onClose }) {
  const { t } = useLocalizer();
  const isShortScreen = useIsShortScreen();
  const transition = useOverlayTransition();
  const popStyle = useAnimatedStyle(() => ({
    opacity: transition.get(),
    transform: [{ scale: 0.94 + 0.06 * transition.get() }],
  }));

  return (
    <View className="flex-1 items-center justify-center px-4 py-8">
      <Backdrop onDismiss={() => onClose(false)} />
      <Animated.View style={[FRAME_STYLE, popStyle]}>
        <View role="alertdialog" aria-modal className="shrink gap-2 rounded-panel bg-card p-5 pb-3">
          <ScrollView contentContainerClassName="items-center gap-2 pb-3">
            {!isShortScreen && (
              <IconTile
                name={icon ?? (isDestructive ? "trash-outline" : "information-circle-outline")}
                tint={isDestructive ? "red" : "blue"}
                size={56}
              />
            )}
            <AppText role="heading" variant="heading" className="mt-1 text-center">
              {title}
            </AppText>
            {message && <AppText className="text-center text-secondary">{message}</AppText>}
          </ScrollView>
          <Button variant={isDestructive ? "danger" : "primary"} label={confirmLabel} onPress={() => onClose(true)} />
          {cancelLabel === null ? (
            <View />
          ) : (
            <Button variant="plain" label={cancelLabel ?? t("common.cancel")} onPress={() => onClose(false)} />
          )}
        </View>
      </Animated.View>
    </View>
  );
}
