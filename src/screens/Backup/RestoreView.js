import { useState } from "react";
import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { OptionRow } from "../../components/OptionRow";
import { useOverlays } from "../../components/overlays/useOverlays";
import { ProgressCard } from "../../components/ProgressCard";
import { RowGroup } from "../../components/RowGroup";
import { ScrollScreen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { useBackButton } from "../../components/useBackButton";
import { useCancellableMutation } from "../../components/useCancellableMutation";
import { useLocalizer, useServices, useStores } from "../../state/AppContext";
import { BackupDateCard } from "./BackupDateCard";
import { ContentsCard } from "./ContentsCard";

const MODES = [
  { mode: "merge", icon: "git-merge-outline", tint: "green" },
  { mode: "replace", icon: "swap-horizontal-outline", tint: "red" },
];

/** Shows what a checked `backup` holds and restores it. `onClose` receives the result, or nothing when the user leaves. */
export function RestoreView({ backup, onClose }) {
  const { t, formatDateTime, formatError } = useLocalizer();
  const { confirmAction, showError } = useOverlays();
  const services = useServices();
  const stores = useStores();
  const [selectedMode, setSelectedMode] = useState("merge");

  const restoring = useCancellableMutation({
    mutationFn: (mode, task) => stores.backup.getState().restoreBackup(backup, mode, task),
    meta: { invalidates: [], showsOwnError: true },
    onSuccess: (result) => onClose(result),
  });
  const goBack = () => (restoring.isPending ? restoring.cancel() : onClose());
  useBackButton(goBack);

  async function confirmReplace() {
    const counts = await services.backup.countLibraryContents();
    const countLines = Object.entries(counts)
      .filter(([, count]) => count > 0)
      .map(([name, count]) => t("restore.confirm.countLine", { label: t(`backup.counts.${name}`), count }));
    if (countLines.length === 0) {
      return true;
    }
    return confirmAction({
      title: t("restore.confirm.title"),
      message: [t("restore.confirm.message"), "", ...countLines].join("\n"),
      confirmLabel: t("restore.confirm.action"),
      isDestructive: true,
    });
  }

  async function startRestore() {
    if (selectedMode === "merge" || (await confirmReplace().catch(showError))) {
      restoring.mutate(selectedMode);
    }
  }

  const footer = restoring.isPending ? (
    <ProgressCard label={t("restore.restoring")} progress={restoring.progress} onCancel={restoring.cancel} />
  ) : (
    <>
      {restoring.isError && restoring.error.code !== "cancelled" && (
        <Notice tone="error" message={formatError(restoring.error)} />
      )}
      <Button
        variant={selectedMode === "replace" ? "danger" : "primary"}
        label={t(`restore.${selectedMode}.action`)}
        onPress={startRestore}
      />
    </>
  );

  return (
    <ScrollScreen
      title={t("restore.title")}
      subtitle={backup.fileName}
      leading={<IconButton icon="chevron-back" variant="raised" label={t("common.back")} onPress={goBack} />}
      footer={footer}
    >
      <BackupDateCard
        icon="archive"
        label={t("restore.madeOn")}
        date={formatDateTime(backup.data.createdAt)}
        caption={t("restore.checked")}
      />
      {backup.missingPhotoCount > 0 && (
        <Notice tone="warning" message={t("restore.missingPhotos", { count: backup.missingPhotoCount })} />
      )}
      <ContentsCard counts={backup.counts} note={backup.counts.regionCount > 0 && t("restore.regionsNote")} />
      <Section title={t("restore.modeTitle")}>
        <RowGroup>
          {MODES.map(({ mode, icon, tint }) => (
            <OptionRow
              key={mode}
              icon={icon}
              tint={tint}
              title={t(`restore.${mode}.title`)}
              subtitle={t(`restore.${mode}.subtitle`)}
              isSelected={mode === selectedMode}
              isDisabled={restoring.isPending}
              onPress={() => setSelectedMode(mode)}
            />
          ))}
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
