import { View } from "react-native";
import { useLocalizer, useSettings } from "../../state/AppContext";
import { AREA_UNIT_GROUPS, AREA_UNITS, resolveAreaUnit } from "../../utils/units/areaUnits";
import { Chip } from "../Chip";
import { IconButton } from "../IconButton";
import { OptionRow } from "../OptionRow";
import { Sheet } from "../overlays/Sheet";
import { useOverlays } from "../overlays/useOverlays";
import { RowGroup } from "../RowGroup";
import { Section } from "../Section";
import { UnitSizeSheet } from "./UnitSizeSheet";

function UnitRow({ code, areaM2, onSelect }) {
  const { t, formatAreaValue, formatUnitSize, getAreaUnitSymbol } = useLocalizer();
  const { openOverlay } = useOverlays();
  const isSelected = useSettings((settings) => settings.areaUnit === code);
  const unitSizes = useSettings((settings) => settings.unitSizes);
  const { labelKey, m2PerUnit, region, baseCode } = resolveAreaUnit(code, unitSizes);
  const sizeText = code === "m2" ? getAreaUnitSymbol(code) : formatUnitSize(m2PerUnit);

  return (
    <View className={isSelected ? "flex-row items-center bg-accent/5" : "flex-row items-center"}>
      <View className="flex-1">
        <OptionRow
          title={t(labelKey)}
          subtitle={region ? `${sizeText} · ${t(`units.regions.${region}`)}` : sizeText}
          value={areaM2 > 0 ? formatAreaValue(areaM2, code) : undefined}
          isSelected={isSelected}
          className="bg-transparent"
          onPress={() => onSelect(code)}
        />
      </View>
      {baseCode && (
        <IconButton
          variant="plain"
          icon="options-outline"
          className="-ml-2 mr-1"
          label={t("unitPicker.changeSize", { unit: getAreaUnitSymbol(code) })}
          onPress={() => openOverlay(UnitSizeSheet, { baseCode })}
        />
      )}
    </View>
  );
}

/** Sets the area unit of the whole app. `areaM2` is the area to show in each unit, if there is one. */
export function UnitPickerSheet({ areaM2 = 0, onClose }) {
  const { t, getAreaUnitSymbol } = useLocalizer();
  const { openOverlay } = useOverlays();
  const unitSizes = useSettings((settings) => settings.unitSizes);
  const areaUnit = useSettings((settings) => settings.areaUnit);
  const recentAreaUnits = useSettings((settings) => settings.recentAreaUnits);
  const selectAreaUnit = useSettings((settings) => settings.selectAreaUnit);

  function handleSelect(code) {
    selectAreaUnit(code);
    onClose();
    // The default size of a varying unit is wrong in most regions, so the first use asks for the local one.
    const { baseCode } = resolveAreaUnit(code, unitSizes);
    if (baseCode && unitSizes[baseCode] === undefined) {
      openOverlay(UnitSizeSheet, { baseCode });
    }
  }

  return (
    <Sheet title={t("unitPicker.title")} onClose={onClose}>
      <Section title={t("unitPicker.recent")}>
        <View className="-mt-1 flex-row flex-wrap gap-x-2">
          {recentAreaUnits.map((code) => (
            <Chip
              key={code}
              label={getAreaUnitSymbol(code)}
              isSelected={code === areaUnit}
              onPress={() => handleSelect(code)}
            />
          ))}
        </View>
      </Section>
      {AREA_UNIT_GROUPS.map((group) => (
        <Section key={group} title={t(`units.groups.${group}`)}>
          <RowGroup>
            {AREA_UNITS.filter((unit) => unit.group === group).map(({ code }) => (
              <UnitRow key={code} code={code} areaM2={areaM2} onSelect={handleSelect} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Sheet>
  );
}
