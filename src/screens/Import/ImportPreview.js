import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { memo } from "react";
import { FlatList, View } from "react-native";
import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { FolderField } from "../../components/library/FolderField";
import { useDefaultNames } from "../../components/library/useDefaultNames";
import { useOverlays } from "../../components/overlays/useOverlays";
import { ProgressCard } from "../../components/ProgressCard";
import { CONTENT_CLASS_NAME, Screen, ScreenTitle } from "../../components/Screen";
import { Section } from "../../components/Section";
import { useCancellableMutation } from "../../components/useCancellableMutation";
import { useLocalizer, usePlatform, useServices } from "../../state/AppContext";
import { ImportSummary } from "./ImportSummary";
import { PlotRow } from "./PlotRow";
import { SkippedList } from "./SkippedList";

const MUTATION_KEY = ["savePlots"];

const renderPlot = ({ item }) => <PlotRow plot={item} />;

// Memoized, because the screen renders again for each percent of progress.
const PreviewList = memo(function PreviewList({ fileName, preview, folderId, onFolderChange, isSaving }) {
  const { t } = useLocalizer();
  const header = (
    <View className="gap-4">
      <ScreenTitle title={t("import.title")} subtitle={fileName} />
      <ImportSummary preview={preview} />
      <View pointerEvents={isSaving ? "none" : "auto"}>
        <FolderField folderId={folderId} onChange={onFolderChange} />
      </View>
      <SkippedList skipped={preview.skipped} />
      <Section title={t("import.plots")} />
    </View>
  );
  return (
    <FlatList
      data={preview.plots}
      renderItem={renderPlot}
      keyExtractor={(_plot, index) => String(index)}
      ListHeaderComponent={header}
      contentContainerClassName={`${CONTENT_CLASS_NAME} gap-2`}
    />
  );
});

/** Shows what a file holds, and stores it once the user confirms. */
export function ImportPreview({ fileName, preview, folderId, onFolderChange, onChooseFile }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { imports } = useServices();
  const { haptics } = usePlatform();
  const { showToast } = useOverlays();
  const { t } = useLocalizer();
  const defaultNames = useDefaultNames();
  const { plots } = preview;

  const saving = useCancellableMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: imports.savePlots,
    onSuccess(measurements) {
      haptics.playSuccess();
      showToast(t("import.done", { count: measurements.length }));
      if (navigation.isFocused()) {
        navigation.popTo("Folder", { folderId: measurements[0].folderId });
      }
    },
  });
  const isSaving = saving.isPending || saving.isSuccess;

  function savePlots() {
    // The second of a double press can arrive before the button is replaced, and would import everything twice.
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) {
      saving.mutate({ plots, folderId, defaultNames });
    }
  }

  const footer = isSaving ? (
    <ProgressCard label={t("import.saving")} progress={saving.progress} onCancel={saving.cancel} />
  ) : (
    <Button icon="download-outline" label={t("import.confirm", { count: plots.length })} onPress={savePlots} />
  );
  const actions = (
    <IconButton
      icon="document-outline"
      label={t("import.chooseAnotherFile")}
      isDisabled={isSaving}
      onPress={onChooseFile}
    />
  );
  return (
    <Screen actions={actions} footer={footer}>
      <PreviewList
        fileName={fileName}
        preview={preview}
        folderId={folderId}
        onFolderChange={onFolderChange}
        isSaving={isSaving}
      />
    </Screen>
  );
}
