import { useNavigation } from "@react-navigation/native";
import { useLocalizer, useServices } from "../../state/AppContext";
import { MAX_MEASUREMENT_NAME_LENGTH, measurementNameSchema } from "../../utils/schemas/librarySchemas";
import { parseInput } from "../../utils/schemas/parseInput";
import { NameSheet } from "../library/NameSheet";
import { useOverlays } from "../overlays/useOverlays";
import { getCellName } from "./splitText";

/** Shortens `name` so that the result is a valid measurement name. */
function appendToName(name, suffix) {
  const shortenedName = name.slice(0, MAX_MEASUREMENT_NAME_LENGTH - suffix.length).replace(/[\ud800-\udbff]$/, "");
  return shortenedName + suffix;
}

/** Returns a function that asks for a name and saves a cell or share as a measurement, one for each of its pieces. */
export function useCellMeasurementPrompt(measurement) {
  const navigation = useNavigation();
  const localizer = useLocalizer();
  const { splits } = useServices();
  const { openOverlay, showToast } = useOverlays();
  const { t } = localizer;

  function saveCell({ polygons }, typedName) {
    const name = parseInput(measurementNameSchema, typedName);
    const parts = polygons.map((polygon, index) => ({
      ...polygon,
      name: polygons.length > 1 ? appendToName(name, ` (${index + 1})`) : name,
    }));
    return splits.createMeasurementsFromParts(measurement, parts);
  }

  return async function promptForCellMeasurement(split, cell) {
    const created = await openOverlay(NameSheet, {
      title: t("split.newMeasurement.title", { count: cell.polygons.length }),
      initialName: appendToName(measurement.name, ` – ${getCellName(split, cell, localizer)}`),
      maxLength: MAX_MEASUREMENT_NAME_LENGTH,
      saveName: (name) => saveCell(cell, name),
    });
    if (created) {
      const openDetail = () => navigation.push("Detail", { measurementId: created[0].id });
      showToast(t("split.newMeasurement.saved", { count: created.length }), {
        action: { label: t("split.newMeasurement.open"), onPress: openDetail },
      });
    }
  };
}
