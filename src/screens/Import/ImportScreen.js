import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { ProgressCard } from "../../components/ProgressCard";
import { ScrollScreen } from "../../components/Screen";
import { useCancellableMutation } from "../../components/useCancellableMutation";
import { useLocalizer, useServices } from "../../state/AppContext";
import { ImportPreview } from "./ImportPreview";
import { SkippedList } from "./SkippedList";

const FAILURE_ICONS = {
  file_too_large: "scale-outline",
  invalid_format: "document-outline",
  no_polygons: "shapes-outline",
  unsupported_crs: "globe-outline",
};

function ImportFailure({ error }) {
  const { t, formatError } = useLocalizer();
  const icon = FAILURE_ICONS[error.code];
  if (!icon) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tint="red"
        title={t("errors.invalid_format")}
        message={formatError(error)}
      />
    );
  }
  return (
    <>
      <EmptyState icon={icon} tint="orange" title={formatError(error)} message={t(`import.advice.${error.code}`)} />
      <SkippedList skipped={error.details.skipped ?? []} />
    </>
  );
}

export function ImportScreen({ route }) {
  const { imports } = useServices();
  const { t } = useLocalizer();
  const [folderId, setFolderId] = useState(route.params?.folderId ?? null);
  const reading = useCancellableMutation({
    mutationFn: imports.previewFile,
    meta: { showsOwnError: true, invalidates: [] },
  });
  const { mutate: pickFile, isPending: isPicking } = useMutation({
    mutationFn: imports.pickFile,
    onSuccess: (file) => file && reading.mutate(file),
    meta: { invalidates: [] },
  });

  useEffect(() => pickFile(), [pickFile]);

  const fileName = reading.variables?.name;
  if (reading.isSuccess) {
    return (
      <ImportPreview
        fileName={fileName}
        preview={reading.data}
        folderId={folderId}
        onFolderChange={setFolderId}
        onChooseFile={pickFile}
      />
    );
  }

  const hasFailed = reading.isError && reading.error.code !== "cancelled";
  const footer = reading.isPending ? (
    <ProgressCard label={t("import.reading")} progress={reading.progress} onCancel={reading.cancel} />
  ) : (
    <Button
      icon="folder-open-outline"
      label={t(hasFailed ? "import.chooseAnotherFile" : "import.chooseFile")}
      isBusy={isPicking}
      onPress={pickFile}
    />
  );
  return (
    <ScrollScreen title={t("import.title")} subtitle={(hasFailed || reading.isPending) && fileName} footer={footer}>
      {hasFailed ? (
        <ImportFailure error={reading.error} />
      ) : (
        <EmptyState icon="download-outline" title={t("import.intro.title")} message={t("import.intro.message")} />
      )}
    </ScrollScreen>
  );
}
