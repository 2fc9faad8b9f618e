import { useMutation } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { Notice } from "../../components/Notice";
import { NumberBadge } from "../../components/NumberBadge";
import { ProgressCard } from "../../components/ProgressCard";
import { CONTENT_CLASS_NAME } from "../../components/Screen";
import { Section } from "../../components/Section";
import { useCancellableMutation } from "../../components/useCancellableMutation";
import { useLocalizer, useServices } from "../../state/AppContext";

const STEP_NAMES = ["restart", "save", "reinstall"];

// For these the error's own text names the remedy, and reinstalling would erase data that is intact.
const REMEDIABLE_CODES = ["database_too_new", "disk_full"];

function RecoverySteps() {
  const { t } = useLocalizer();
  return (
    <Section title={t("recovery.stepsTitle")}>
      <Card className="gap-3">
        {STEP_NAMES.map((name, index) => (
          <View key={name} className="flex-row items-center gap-3">
            <NumberBadge number={index + 1} />
            <AppText className="flex-1">{t(`recovery.steps.${name}`)}</AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}

/** Takes the navigator's place when start-up fails. A successful `onRetry` unmounts it. */
export function RecoveryScreen({ error, onRetry }) {
  const { t, formatError } = useLocalizer();
  const { backup } = useServices();
  const insets = useSafeAreaInsets();
  const retrying = useMutation({ mutationFn: onRetry, meta: { invalidates: [] } });
  const saving = useCancellableMutation({
    mutationFn: (_variables, task) => backup.shareRawFiles({ title: t("recovery.saveFiles") }, task),
    meta: { invalidates: [] },
  });
  const needsUpdate = error.code === "database_too_new";

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <StatusBar style="dark" />
      <ScrollView contentContainerClassName={`${CONTENT_CLASS_NAME} gap-4`}>
        <EmptyState
          icon={needsUpdate ? "arrow-up-circle-outline" : "medkit-outline"}
          tint={needsUpdate ? "blue" : "orange"}
          title={needsUpdate ? t("recovery.updateTitle") : t("recovery.title")}
          message={formatError(error)}
        >
          <Notice tone="success" icon="shield-checkmark" message={t("recovery.untouched")} />
        </EmptyState>
        {!REMEDIABLE_CODES.includes(error.code) && <RecoverySteps />}
      </ScrollView>
      <View className="w-full max-w-content gap-2 self-center px-4 py-2">
        {saving.isPending ? (
          <ProgressCard label={t("recovery.savingFiles")} progress={saving.progress} onCancel={saving.cancel} />
        ) : (
          <>
            {retrying.isSuccess && <Notice tone="warning" message={t("recovery.stillFailing")} />}
            <Button
              icon="refresh"
              label={t("common.retry")}
              isBusy={retrying.isPending}
              onPress={() => retrying.mutate()}
            />
            <Button variant="plain" label={t("recovery.saveFiles")} onPress={() => saving.mutate()} />
          </>
        )}
      </View>
    </View>
  );
}
