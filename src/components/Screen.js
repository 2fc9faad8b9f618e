import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "./AppText";
import { FocusedStatusBar } from "./FocusedStatusBar";
import { KeyboardAvoider } from "./KeyboardAvoider";
import { TopBar } from "./TopBar";

/** The content container of a screen's ScrollView or FlatList. Add a gap class for the space between items. */
export const CONTENT_CLASS_NAME = "w-full max-w-content grow self-center px-4 pb-6";

export function ScreenTitle({ title, subtitle }) {
  return (
    <View>
      <AppText role="heading" variant="title" numberOfLines={3}>
        {title}
      </AppText>
      {subtitle ? <AppText className="text-secondary">{subtitle}</AppText> : null}
    </View>
  );
}

/** The frame of a screen without a map: a top bar with `actions`, the content, and a `footer` above the keyboard. */
export function Screen({ leading, actions, footer, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
      <FocusedStatusBar style="dark" />
      <KeyboardAvoider>
        <TopBar leading={leading}>{actions}</TopBar>
        <View className="flex-1">{children}</View>
        {footer && <View className="w-full max-w-content gap-2 self-center px-4 py-2">{footer}</View>}
      </KeyboardAvoider>
    </View>
  );
}

/** A Screen whose title and content scroll. */
export function ScrollScreen({ title, subtitle, children, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <ScrollView contentContainerClassName={`${CONTENT_CLASS_NAME} gap-4`} keyboardShouldPersistTaps="handled">
        <ScreenTitle title={title} subtitle={subtitle} />
        {children}
      </ScrollView>
    </Screen>
  );
}
