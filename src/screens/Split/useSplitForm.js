import { isEqual } from "es-toolkit";
import { useMemo, useState } from "react";
import { useLocalizer, useSettings } from "../../state/AppContext";
import { resolveAreaUnit } from "../../utils/units/areaUnits";
import { createSplitForm, parseSplitForm } from "./splitForm";

/** Returns `{ form, updateForm(changes), isEdited, settings, errors }`. Choosing the other kind is not an edit. */
export function useSplitForm({ areaM2 }, lastSettings) {
  const localizer = useLocalizer();
  const m2PerUnit = useSettings(({ areaUnit, unitSizes }) => resolveAreaUnit(areaUnit, unitSizes).m2PerUnit);
  const context = useMemo(() => ({ areaM2, m2PerUnit, localizer }), [areaM2, m2PerUnit, localizer]);
  const [initialSettings] = useState(lastSettings);
  const [changes, setChanges] = useState({});
  // An untouched area follows the unit. A typed one keeps its digits, as the user may choose its unit afterwards.
  const initialForm = useMemo(() => createSplitForm(initialSettings, context), [initialSettings, context]);
  const form = useMemo(() => ({ ...initialForm, ...changes }), [initialForm, changes]);
  const parsedForm = useMemo(() => parseSplitForm(form, context), [form, context]);
  return {
    form,
    updateForm: (newChanges) => setChanges((previousChanges) => ({ ...previousChanges, ...newChanges })),
    isEdited: !isEqual({ ...form, kind: initialForm.kind }, initialForm),
    ...parsedForm,
  };
}
