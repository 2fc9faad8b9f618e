import { StatusBar } from "expo-status-bar";
import { View } from "react-native";
import { EmptyState } from "../../components/EmptyState";
import { useLocalizer, useStores } from "../../state/AppContext";

/** The error boundary's fallback. The stores live outside React, so a restart keeps the draft. */
export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useLocalizer();
  const { overlays } = useStores();

  function restartScreens() {
    overlays.getState().discardAllOverlays();
    resetErrorBoundary();
  }

  return (
    <View className="flex-1 bg-background">
      <StatusBar style="dark" />
      <EmptyState
        icon="construct-outline"
        tint="orange"
        title={t("crash.title")}
        message={t("crash.message")}
        action={{ label: t("crash.restart"), icon: "refresh", onPress: restartScreens }}
      />
    </View>
  );
}
