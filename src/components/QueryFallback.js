import { ActivityIndicator, View } from "react-native";
import { useLocalizer } from "../state/AppContext";
import { COLORS } from "../utils/theme";
import { EmptyState } from "./EmptyState";

/** What a screen shows while `query` has no data: its error with a retry, or a spinner. */
export function QueryFallback({ query }) {
  const { t, formatError } = useLocalizer();
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tint="red"
        title={t("common.loadFailed")}
        message={formatError(query.error)}
        action={{ label: t("common.retry"), onPress: query.refetch }}
      />
    );
  }
  return (
    <View className="grow items-center justify-center py-12">
      <ActivityIndicator size="large" color={COLORS.accent} aria-label={t("common.loading")} />
    </View>
  );
}
