import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";
import { Sheet } from "../../../components/overlays/Sheet";
import { useOverlays } from "../../../components/overlays/useOverlays";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { useLocalizer, useStores } from "../../../state/AppContext";
import { measureEdge } from "../../../utils/geometry/geodesic";
import { EntryFields } from "./EntryFields";
import { createInitialValues, EMPTY_POINT_VALUES, ENTRY_METHODS } from "./entryMethods";

/** Shows how the form was read. The distance gives away a wrong zone or a missing sign before the point is added. */
function PointPreview({ point, previousPoint }) {
  const { t, formatCoordinate, formatPreciseLength } = useLocalizer();
  const lines = [formatCoordinate(point)];
  if (previousPoint) {
    const distance = formatPreciseLength(measureEdge(previousPoint, point).lengthM);
    lines.push(t("coordinateEntry.fromPrevious", { distance }));
  }
  return <Notice icon="location" message={lines.join("\n")} />;
}

/**
 * Closes with the typed point. With `initialPoint` it corrects that point, and closes with nothing if no field changed.
 * `onAdd(point)`, which returns whether the point was taken, lets the user enter a deed's courses without reopening it.
 */
export function CoordinateEntrySheet({ previousPoint: firstPreviousPoint, initialPoint, onAdd, onClose }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { mapView, settings } = useStores();
  const { showToast } = useOverlays();
  const [previousPoint, setPreviousPoint] = useState(firstPreviousPoint);
  const [method, setMethod] = useState(settings.getState().coordFormat === "utm" ? "utm" : "coordinates");
  const [initialValues, setInitialValues] = useState(() => {
    const nearbyPoint = mapView.getState().camera.center;
    return createInitialValues({ initialPoint, previousPoint, nearbyPoint }, settings.getState(), localizer);
  });
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState({});

  const { fields, readPoint } = ENTRY_METHODS[method];
  const result = readPoint(values, localizer, previousPoint);
  const isChanged = (field) => values[field] !== initialValues[field];
  const methodOptions = Object.keys(ENTRY_METHODS)
    .filter((value) => value !== "course" || previousPoint)
    .map((value) => ({ value, label: t(`coordinateEntry.methods.${value}`) }));

  function changeField(field, value) {
    setValues({ ...values, [field]: value });
    setErrors({ ...errors, [field]: undefined });
  }

  function submitPoint() {
    setErrors(result.errors ?? {});
    if (result.point) {
      // The fields show a rounded copy of `initialPoint`, which must not replace it.
      onClose(initialPoint && !fields.some(isChanged) ? undefined : result.point);
    }
  }

  function addAndContinue() {
    setErrors(result.errors ?? {});
    if (result.point && onAdd(result.point)) {
      const nextValues = { ...values, ...EMPTY_POINT_VALUES };
      setPreviousPoint(result.point);
      setInitialValues(nextValues);
      setValues(nextValues);
      showToast(t("coordinateEntry.added"));
    }
  }

  const footer = (
    <View className="flex-row gap-2">
      {onAdd && (
        <Button
          variant="tinted"
          className="flex-1 px-2"
          label={t("coordinateEntry.addAndNext")}
          onPress={addAndContinue}
        />
      )}
      <Button
        className="flex-1 px-2"
        label={initialPoint ? t("coordinateEntry.move") : t("coordinateEntry.add")}
        onPress={submitPoint}
      />
    </View>
  );

  return (
    <Sheet
      title={initialPoint ? t("coordinateEntry.correctTitle") : t("coordinateEntry.addTitle")}
      hasUnsavedInput={Object.keys(EMPTY_POINT_VALUES).some(isChanged)}
      footer={footer}
      onClose={onClose}
    >
      <SegmentedControl
        label={t("coordinateEntry.method")}
        options={methodOptions}
        value={method}
        onChange={setMethod}
      />
      <EntryFields method={method} values={values} errors={errors} onChange={changeField} onSubmit={submitPoint} />
      {result.point && <PointPreview point={result.point} previousPoint={previousPoint} />}
    </Sheet>
  );
}
