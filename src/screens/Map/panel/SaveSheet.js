import { useState } from "react";
import { Button } from "../../../components/Button";
import { ColorPicker } from "../../../components/library/ColorPicker";
import { FolderField } from "../../../components/library/FolderField";
import { useDefaultNames } from "../../../components/library/useDefaultNames";
import { Notice } from "../../../components/Notice";
import { Sheet } from "../../../components/overlays/Sheet";
import { TextField } from "../../../components/TextField";
import { useExclusiveMutation } from "../../../components/useExclusiveMutation";
import { useLocalizer } from "../../../state/AppContext";
import { MAX_MEASUREMENT_NAME_LENGTH, measurementNameSchema } from "../../../utils/schemas/librarySchemas";
import { findInputError } from "../../../utils/schemas/parseInput";
import { DEFAULT_PLOT_COLOR } from "../../../utils/theme";
import { useDraftActions } from "../useDraft";

/** Saves the draft as a new measurement and closes with it. After a failure it stays open and says why. */
export function SaveSheet({
  kind,
  figures,
  initialName = "",
  initialColor = DEFAULT_PLOT_COLOR,
  initialFolderId,
  onClose,
}) {
  const { t, formatArea, formatError, formatLength } = useLocalizer();
  const { saveAsNew } = useDraftActions();
  const defaultNames = useDefaultNames();
  const [name, setName] = useState(initialName);
  const [color, setColor] = useState(initialColor);
  const [folderId, setFolderId] = useState(initialFolderId);
  const [showsNameError, setShowsNameError] = useState(false);
  const nameError = findInputError(measurementNameSchema, name);

  const saving = useExclusiveMutation({
    mutationFn: () => saveAsNew({ name, color, folderId, defaultNames }),
    meta: { showsOwnError: true },
    onSuccess: (measurement) => onClose(measurement),
  });

  function submitForm() {
    setShowsNameError(true);
    if (!nameError) {
      saving.mutate();
    }
  }

  return (
    <Sheet
      title={t("map.save.title")}
      subtitle={kind === "line" ? formatLength(figures.perimeterM) : formatArea(figures.areaM2)}
      hasUnsavedInput={name.trim() !== initialName}
      onClose={onClose}
      footer={
        <>
          {saving.isError && <Notice tone="error" message={formatError(saving.error)} />}
          <Button icon="checkmark" label={t("common.save")} isBusy={saving.isPending} onPress={submitForm} />
        </>
      }
    >
      <TextField
        autoFocus
        label={t("common.name")}
        placeholder={kind === "line" ? t("map.save.lineNameExample") : t("map.save.areaNameExample")}
        value={name}
        characterLimit={MAX_MEASUREMENT_NAME_LENGTH}
        error={showsNameError && nameError && formatError(nameError)}
        enterKeyHint="done"
        onChangeText={setName}
        onSubmitEditing={submitForm}
      />
      <FolderField folderId={folderId} onChange={setFolderId} />
      <ColorPicker color={color} onChange={setColor} />
      {figures.hasCrossing && <Notice tone="warning" message={t("map.edgesCross")} />}
    </Sheet>
  );
}
