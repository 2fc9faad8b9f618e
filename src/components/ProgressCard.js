import { ActivityIndicator, View } from "react-native";
import { useLocalizer } from "../state/AppContext";
import { COLORS } from "../utils/theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";
import { ProgressBar } from "./ProgressBar";

/** Shows long work. Omit `progress` when it is unknown, and `onCancel` once the work can no longer be cancelled. */
export function ProgressCard({ label, progress, onCancel }) {
  const { t } = useLocalizer();
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <ActivityIndicator color={COLORS.accent} />
        <AppText variant="label" aria-live="polite" className="flex-1">
          {label}
        </AppText>
      </View>
      {progress !== undefined && <ProgressBar label={label} progress={progress} />}
      {onCancel && (
        <Button variant="plain" className="-mb-3 -mt-1 self-end" label={t("common.cancel")} onPress={onCancel} />
      )}
    </Card>
  );
}
