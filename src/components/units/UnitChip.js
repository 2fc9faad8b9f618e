import { useLocalizer } from "../../state/AppContext";
import { Chip } from "../Chip";
import { useOverlays } from "../overlays/useOverlays";
import { UnitPickerSheet } from "./UnitPickerSheet";

/** Shows the area unit, and opens the picker with `areaM2` converted into each unit. */
export function UnitChip({ areaM2 }) {
  const { t, getAreaUnitSymbol } = useLocalizer();
  const { openOverlay } = useOverlays();
  return (
    <Chip
      isSelected
      label={getAreaUnitSymbol()}
      aria-label={t("unitPicker.change", { unit: getAreaUnitSymbol() })}
      trailingIcon="chevron-down"
      onPress={() => openOverlay(UnitPickerSheet, { areaM2 })}
    />
  );
}
