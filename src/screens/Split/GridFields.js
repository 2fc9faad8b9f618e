import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { useOverlays } from "../../components/overlays/useOverlays";
import { listCellCounts } from "../../components/split/splitText";
import { useLocalizer } from "../../state/AppContext";
import { ANGLE_FRACTION_DIGITS, computeAlignedRotation } from "../../utils/geometry/split/alignment";
import { NumberField } from "./NumberField";

export function GridFields({ shape, split, form, errors, updateForm }) {
  const localizer = useLocalizer();
  const { showError } = useOverlays();
  const { t, formatNumberInput, getLengthUnitSymbol } = localizer;
  const counts = split ? listCellCounts(split, localizer) : [];

  function alignGrid() {
    try {
      updateForm({ rotation: formatNumberInput(computeAlignedRotation(shape), ANGLE_FRACTION_DIGITS) });
    } catch (error) {
      showError(error);
    }
  }

  return (
    <View>
      <View className="flex-row items-start gap-2">
        <NumberField
          label={t("split.grid.cellSize")}
          suffix={getLengthUnitSymbol("m")}
          value={form.cellSize}
          error={errors.cellSize}
          onChangeText={(cellSize) => updateForm({ cellSize })}
        />
        <NumberField
          label={t("split.grid.rotation")}
          suffix="°"
          value={form.rotation}
          error={errors.rotation}
          onChangeText={(rotation) => updateForm({ rotation })}
        />
      </View>
      <View className="flex-row items-center justify-between gap-2 pb-0.5 pt-1">
        <View accessible aria-live="polite" aria-label={counts.join(", ")} className="max-w-[50%] pl-1">
          <AppText className="font-bold leading-[1.125rem]">{counts[0]}</AppText>
          <AppText variant="caption" className="leading-[1rem] text-secondary-on-glass">
            {counts[1]}
          </AppText>
        </View>
        <Button variant="plain" className="shrink px-1 py-0" label={t("split.grid.align")} onPress={alignGrid} />
      </View>
    </View>
  );
}
