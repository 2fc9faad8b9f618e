import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { OptionRow } from "../../components/OptionRow";
import { useOverlays } from "../../components/overlays/useOverlays";
import { ProgressCard } from "../../components/ProgressCard";
import { QueryFallback } from "../../components/QueryFallback";
import { RowGroup } from "../../components/RowGroup";
import { ScrollScreen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { useCancellableMutation } from "../../components/useCancellableMutation";
import { useLocalizer, usePlatform, useServices, useStores } from "../../state/AppContext";
import { BackupDateCard } from "./BackupDateCard";
import { ContentsCard } from "./ContentsCard";
import { RestoreView } from "./RestoreView";

function LastBackupCard() {
  const { t, formatDateTime } = useLocalizer();
  const lastBackupAt = useStore(useStores().backup, (state) => state.lastBackupAt);
  return (
    <BackupDateCard
      icon={lastBackupAt ? "shield-checkmark" : "shield-outline"}
      label={t("backup.lastBackup")}
      date={lastBackupAt ? formatDateTime(lastBackupAt) : t("backup.never")}
      caption={t("backup.advice")}
    />
  );
}

export function BackupScreen() {
  const { t, formatError } = useLocalizer();
  const { showToast } = useOverlays();
  const { haptics } = usePlatform();
  const services = useServices();
  const stores = useStores();
  const [openedBackup, setOpenedBackup] = useState(null);
  // A problem stays on screen, because a toast would be gone before the user returns from the share sheet or picker.
  const [problem, setProblem] = useState(null);
  const countsQuery = useQuery({ queryKey: ["libraryContents"], queryFn: services.backup.countLibraryContents });

  useEffect(() => {
    return openedBackup ? () => void services.backup.closeBackup(openedBackup) : undefined;
  }, [openedBackup, services]);

  const mutationOptions = {
    meta: { invalidates: [], showsOwnError: true },
    onMutate: () => setProblem(null),
    onError: (error) => setProblem(error.code === "cancelled" ? null : { error }),
  };
  const sharing = useCancellableMutation({
    ...mutationOptions,
    mutationFn: (_variables, task) => stores.backup.getState().shareBackup(t("backup.shareTitle"), task),
    onSuccess({ missingPhotoCount }) {
      haptics.playSuccess();
      showToast(t("backup.created"));
      if (missingPhotoCount > 0) {
        setProblem({ warning: t("backup.photosLeftOut", { count: missingPhotoCount }) });
      }
    },
  });
  const opening = useCancellableMutation({
    ...mutationOptions,
    mutationFn: (_variables, task) => services.backup.openBackup(task),
    onSuccess: (backup) => setOpenedBackup(backup),
  });

  function closeRestoreView(result) {
    setOpenedBackup(null);
    // The mutation would keep every record of the file in memory.
    opening.reset();
    if (!result) {
      return;
    }
    // A replace may have changed the language since this render.
    const { t } = stores.localizer.getState();
    const { hasChanges, measurementCount: count, missingPhotoCount } = result;
    haptics.playSuccess();
    if (count > 0) {
      showToast(t("restore.doneWithCount", { count }));
    } else {
      showToast(hasChanges ? t("restore.done") : t("restore.nothingNew"));
    }
    if (missingPhotoCount > 0) {
      setProblem({ warning: t("restore.photosNotRestored", { count: missingPhotoCount }) });
    }
  }

  if (openedBackup) {
    return <RestoreView backup={openedBackup} onClose={closeRestoreView} />;
  }

  const backUpAction = { icon: "share-outline", label: t("backup.create"), onPress: () => sharing.mutate() };
  const restoreAction = { icon: "download-outline", label: t("backup.open"), onPress: () => opening.mutate() };
  // An empty library is most likely a new phone. Neither action shows before the counts, so none swaps under a finger.
  const isEmpty = countsQuery.isSuccess && Object.values(countsQuery.data).every((count) => count === 0);
  const [primaryAction, secondaryAction] = isEmpty ? [restoreAction, backUpAction] : [backUpAction, restoreAction];

  const runningTask = [sharing, opening].find(({ isPending }) => isPending);
  const footer = (
    <>
      {problem?.error && <Notice tone="error" message={formatError(problem.error)} />}
      {problem?.warning && <Notice tone="warning" message={problem.warning} />}
      {runningTask ? (
        <ProgressCard
          label={runningTask === sharing ? t("backup.creating") : t("backup.checking")}
          progress={runningTask.progress}
          onCancel={runningTask.cancel}
        />
      ) : (
        !countsQuery.isPending && <Button {...primaryAction} />
      )}
    </>
  );

  return (
    <ScrollScreen title={t("backup.title")} subtitle={t("backup.subtitle")} footer={footer}>
      <LastBackupCard />
      <Section title={t("backup.contentsTitle")}>
        {countsQuery.data ? (
          <ContentsCard counts={countsQuery.data} note={t("backup.contentsNote")} />
        ) : (
          <QueryFallback query={countsQuery} />
        )}
      </Section>
      {!countsQuery.isPending && (
        <RowGroup>
          <OptionRow
            icon={secondaryAction.icon}
            tint="green"
            title={secondaryAction.label}
            subtitle={!isEmpty && t("backup.openSubtitle")}
            isDisabled={Boolean(runningTask)}
            onPress={secondaryAction.onPress}
          />
        </RowGroup>
      )}
    </ScrollScreen>
  );
}
