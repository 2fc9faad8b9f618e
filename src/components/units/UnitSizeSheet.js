import { useState } from "react";
import { useLocalizer, useSettings } from "../../state/AppContext";
import {
  LOCAL_UNIT_SIZES,
  MAX_LOCAL_UNIT_SIZE_M2,
  MIN_LOCAL_UNIT_SIZE_M2,
  resolveAreaUnit,
} from "../../utils/units/areaUnits";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { OptionRow } from "../OptionRow";
import { Sheet } from "../overlays/Sheet";
import { RowGroup } from "../RowGroup";
import { TextField } from "../TextField";

const SIZE_LIMITS = { min: MIN_LOCAL_UNIT_SIZE_M2, max: MAX_LOCAL_UNIT_SIZE_M2 };

/** Lets the user choose or type the local size of the varying unit `baseCode`. */
export function UnitSizeSheet({ baseCode, onClose }) {
  const { t, formatNumberInput, formatUnitSize, getAreaUnitSymbol, parseNumberInput } = useLocalizer();
  const unitSizes = useSettings((settings) => settings.unitSizes);
  const setLocalUnitSize = useSettings((settings) => settings.setLocalUnitSize);
  const unit = resolveAreaUnit(baseCode, unitSizes);
  const initialText = unit.region === "custom" ? formatNumberInput(unit.m2PerUnit, 6) : "";
  const [text, setText] = useState(initialText);
  const [error, setError] = useState();

  function applySize(sizeM2) {
    setLocalUnitSize(baseCode, sizeM2);
    onClose();
  }

  function submitTypedSize() {
    const result = parseNumberInput(text, SIZE_LIMITS);
    setError(result.error);
    if (!result.error) {
      applySize(result.value);
    }
  }

  return (
    <Sheet
      title={t("unitPicker.sizeTitle", { unit: getAreaUnitSymbol(baseCode) })}
      hasUnsavedInput={text !== initialText}
      footer={
        <>
          <TextField
            label={t("unitPicker.customSize")}
            inputMode="decimal"
            suffix={getAreaUnitSymbol("m2")}
            value={text}
            error={error}
            onChangeText={setText}
            onSubmitEditing={submitTypedSize}
          />
          {text !== "" && <Button label={t("unitPicker.useSize")} onPress={submitTypedSize} />}
        </>
      }
      onClose={onClose}
    >
      <AppText className="text-secondary">{t("unitPicker.sizeMessage")}</AppText>
      <RowGroup>
        {LOCAL_UNIT_SIZES[baseCode].map(({ region, sizeM2 }) => (
          <OptionRow
            key={region}
            title={formatUnitSize(sizeM2)}
            subtitle={t(`units.regions.${region}`)}
            isSelected={region === unit.region}
            onPress={() => applySize(sizeM2)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
