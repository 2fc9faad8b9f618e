import { useMutation } from "@tanstack/react-query";
import { useLocalizer, useServices } from "../../state/AppContext";
import { MAX_MEASUREMENT_NAME_LENGTH } from "../../utils/schemas/librarySchemas";
import { useOverlays } from "../overlays/useOverlays";
import { ColorSheet } from "./ColorSheet";
import { FolderPickerSheet } from "./FolderPickerSheet";
import { NameSheet } from "./NameSheet";

/** The actions on measurements that the Library and Detail share. `onDone` is called when one has changed something. */
export function useMeasurementActions(onDone) {
  const { t } = useLocalizer();
  const { library } = useServices();
  const { openOverlay, showToast } = useOverlays();
  const { mutate } = useMutation({ mutationFn: (runCommand) => runCommand() });

  function reportDone(message) {
    showToast(message);
    onDone?.();
  }

  async function promptName(sheetProps, doneMessage) {
    if (await openOverlay(NameSheet, { maxLength: MAX_MEASUREMENT_NAME_LENGTH, ...sheetProps })) {
      reportDone(doneMessage);
    }
  }

  function renameMeasurement({ id, name }) {
    const saveName = (newName) => library.updateMeasurement(id, { name: newName });
    return promptName({ title: t("common.rename"), initialName: name, saveName }, t("library.renamed"));
  }

  function duplicateMeasurement({ id, name }) {
    const sheetProps = {
      title: t("library.duplicate"),
      initialName: t("library.copyName", { name }),
      saveName: (copyName) => library.duplicateMeasurement(id, copyName),
    };
    return promptName(sheetProps, t("library.duplicated"));
  }

  async function recolorMeasurement(measurement) {
    const color = await openOverlay(ColorSheet, { color: measurement.color });
    if (color) {
      mutate(() => library.updateMeasurement(measurement.id, { color }), {
        onSuccess: () => reportDone(t("library.recolored")),
      });
    }
  }

  async function moveMeasurements(measurementIds, currentFolderId) {
    const sheetProps = { title: t("library.moveTo"), selectedFolderId: currentFolderId };
    const folderId = await openOverlay(FolderPickerSheet, sheetProps);
    if (folderId && folderId !== currentFolderId) {
      mutate(() => library.moveMeasurements(measurementIds, folderId), {
        onSuccess: () => reportDone(t("library.moved", { count: measurementIds.length })),
      });
    }
  }

  return {
    moveMeasurements,

    /** Returns actions for `useActionMenu`. */
    listEditActions: (measurement) => [
      { icon: "pencil-outline", title: t("common.rename"), run: () => renameMeasurement(measurement) },
      {
        icon: "color-palette-outline",
        tint: "pink",
        title: t("library.changeColor"),
        run: () => recolorMeasurement(measurement),
      },
      {
        icon: "duplicate-outline",
        tint: "violet",
        title: t("library.duplicate"),
        run: () => duplicateMeasurement(measurement),
      },
    ],
  };
}
