import { View } from "react-native";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { TextField } from "../../../components/TextField";
import { useLocalizer } from "../../../state/AppContext";

// In each component, `bindText(field)` returns a TextField's props and `bindChoice(field)` a SegmentedControl's.

function CoordinateFields({ bindText }) {
  const { t } = useLocalizer();
  return (
    <TextField
      label={t("coordinateEntry.latLng")}
      hint={t("coordinateEntry.latLngHint")}
      autoCapitalize="none"
      {...bindText("coordinates")}
    />
  );
}

function UtmFields({ bindText, bindChoice }) {
  const { t, getLengthUnitSymbol } = useLocalizer();
  const hemispheres = [
    { value: "N", label: t("coordinateEntry.north") },
    { value: "S", label: t("coordinateEntry.south") },
  ];
  const meterProps = { inputMode: "decimal", suffix: getLengthUnitSymbol("m") };
  return (
    <>
      <View className="flex-row items-start gap-3">
        <TextField className="flex-1" label={t("coordinateEntry.zone")} inputMode="numeric" {...bindText("zone")} />
        <View className="flex-[2] pt-2">
          <SegmentedControl
            label={t("coordinateEntry.hemisphere")}
            options={hemispheres}
            {...bindChoice("hemisphere")}
          />
        </View>
      </View>
      <TextField label={t("coordinateEntry.easting")} {...meterProps} {...bindText("eastingM")} />
      <TextField
        label={t("coordinateEntry.northing")}
        hint={t("coordinateEntry.utmHint")}
        {...meterProps}
        {...bindText("northingM")}
      />
    </>
  );
}

function CourseFields({ bindText, bindChoice }) {
  const { t, getLengthUnitSymbol } = useLocalizer();
  const units = ["m", "ft"].map((value) => ({ value, label: getLengthUnitSymbol(value) }));
  return (
    <>
      <TextField
        label={t("coordinateEntry.bearing")}
        hint={t("coordinateEntry.bearingHint")}
        autoCapitalize="characters"
        {...bindText("bearing")}
      />
      <View className="flex-row items-start gap-3">
        <TextField
          className="flex-[3]"
          label={t("coordinateEntry.distance")}
          inputMode="decimal"
          {...bindText("distance")}
        />
        <View className="flex-[2] pt-2">
          <SegmentedControl label={t("coordinateEntry.distanceUnit")} options={units} {...bindChoice("distanceUnit")} />
        </View>
      </View>
    </>
  );
}

const FIELD_COMPONENTS = { coordinates: CoordinateFields, utm: UtmFields, course: CourseFields };

export function EntryFields({ method, values, errors, onChange, onSubmit }) {
  const Fields = FIELD_COMPONENTS[method];
  const bindText = (field) => ({
    value: values[field],
    error: errors[field],
    autoCorrect: false,
    onChangeText: (text) => onChange(field, text),
    onSubmitEditing: onSubmit,
  });
  const bindChoice = (field) => ({ value: values[field], onChange: (value) => onChange(field, value) });
  return <Fields bindText={bindText} bindChoice={bindChoice} />;
}
