import { identity } from "es-toolkit";
import { useState } from "react";
import { Button } from "../../components/Button";
import { useMeasurementUpdate } from "../../components/library/useMeasurement";
import { Sheet } from "../../components/overlays/Sheet";
import { useOverlays } from "../../components/overlays/useOverlays";
import { SegmentedControl } from "../../components/SegmentedControl";
import { TextField } from "../../components/TextField";
import { useLocalizer, useSettings } from "../../state/AppContext";
import {
  computeSlopedArea,
  convertPitchToRise,
  convertRiseToPitch,
  MAX_ROOF_PITCH_DEG,
} from "../../utils/geometry/roofPitch";
import { LENGTH_UNITS } from "../../utils/units/lengthUnits";

const NOTATIONS = {
  degrees: { max: MAX_ROOF_PITCH_DEG, convertToPitch: identity, convertFromPitch: identity },
  rise: {
    max: Math.floor(convertPitchToRise(MAX_ROOF_PITCH_DEG)),
    convertToPitch: convertRiseToPitch,
    convertFromPitch: convertPitchToRise,
  },
};

export function RoofPitchSheet({ measurement, onClose }) {
  const { t, formatArea, formatNumberInput, parseNumberInput } = useLocalizer();
  const { showToast } = useOverlays();
  const update = useMeasurementUpdate(measurement.id);
  const hasPitch = measurement.roofPitchDeg !== null;
  const lengthUnit = useSettings((settings) => settings.lengthUnit);
  const [notation, setNotation] = useState(LENGTH_UNITS[lengthUnit].edgeUnit === "ft" ? "rise" : "degrees");
  const [text, setText] = useState(
    hasPitch ? formatNumberInput(NOTATIONS[notation].convertFromPitch(measurement.roofPitchDeg)) : "",
  );
  // Kept apart from the text, which a change of notation rounds. It is null while the text is not a valid pitch.
  const [pitchDeg, setPitchDeg] = useState(measurement.roofPitchDeg);
  const [isEdited, setIsEdited] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const parseText = (typedText, notationName) =>
    parseNumberInput(typedText, { min: 0, max: NOTATIONS[notationName].max });

  function changeText(newText, notationName = notation) {
    const { value, error } = parseText(newText, notationName);
    setText(newText);
    setPitchDeg(error ? null : NOTATIONS[notationName].convertToPitch(value));
    setIsEdited(newText !== "");
  }

  function changeNotation(newNotation) {
    setNotation(newNotation);
    if (pitchDeg === null) {
      changeText(text, newNotation);
    } else {
      setText(formatNumberInput(NOTATIONS[newNotation].convertFromPitch(pitchDeg)));
    }
  }

  function savePitch(roofPitchDeg, doneMessage) {
    update.mutate(
      { roofPitchDeg },
      {
        onSuccess() {
          showToast(doneMessage);
          onClose();
        },
      },
    );
  }

  function submitPitch() {
    setIsSubmitted(true);
    if (pitchDeg !== null) {
      savePitch(pitchDeg, t("detail.roof.saved"));
    }
  }

  return (
    <Sheet
      title={t("detail.roof.title")}
      hasUnsavedInput={isEdited}
      footer={
        <>
          <Button label={t("common.save")} isBusy={update.isPending} onPress={submitPitch} />
          {hasPitch && (
            <Button
              variant="plain"
              label={t("detail.roof.remove")}
              onPress={() => savePitch(null, t("detail.roof.removed"))}
            />
          )}
        </>
      }
      onClose={onClose}
    >
      <SegmentedControl
        label={t("detail.roof.title")}
        options={Object.keys(NOTATIONS).map((name) => ({ value: name, label: t(`detail.roof.notations.${name}`) }))}
        value={notation}
        onChange={changeNotation}
      />
      <TextField
        autoFocus
        selectTextOnFocus
        inputMode="decimal"
        label={t(`detail.roof.notations.${notation}`)}
        suffix={notation === "degrees" ? "°" : "/ 12"}
        value={text}
        error={isSubmitted && pitchDeg === null ? parseText(text, notation).error : undefined}
        hint={
          pitchDeg === null
            ? t("detail.roof.hint")
            : t("detail.roof.preview", { area: formatArea(computeSlopedArea(measurement.areaM2, pitchDeg)) })
        }
        onChangeText={(newText) => changeText(newText)}
        onSubmitEditing={submitPitch}
      />
    </Sheet>
  );
}
