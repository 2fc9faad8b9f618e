import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { debounce } from "es-toolkit";
import { useEffect, useMemo, useState } from "react";
import { useMeasurementUpdate } from "../../components/library/useMeasurement";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useLocalizer, usePlatform } from "../../state/AppContext";
import { noteSchema } from "../../utils/schemas/librarySchemas";
import { findInputError } from "../../utils/schemas/parseInput";

const SAVE_DELAY_MS = 600;

/**
 * Holds the note's text and saves it after a pause, and at once when the screen or the app is left. While the text is too
 * long or its save has failed, `error` is set and leaving the screen needs a confirmation.
 */
export function useNoteAutosave(measurement) {
  const navigation = useNavigation();
  const { t, formatError } = useLocalizer();
  const { device } = usePlatform();
  const { confirmAction } = useOverlays();
  const [text, setText] = useState(measurement.note);
  const { mutate, error: saveError } = useMeasurementUpdate(measurement.id);
  const scheduleSave = useMemo(() => debounce((note) => mutate({ note }), SAVE_DELAY_MS), [mutate]);
  const isSaved = text.trim() === measurement.note;
  const inputError = findInputError(noteSchema, text);
  const error = isSaved ? null : (inputError ?? saveError);

  useEffect(() => {
    const unsubscribeFromAppState = device.subscribeToAppState(scheduleSave.flush);
    const unsubscribeFromBlur = navigation.addListener("blur", scheduleSave.flush);
    return () => {
      unsubscribeFromAppState();
      unsubscribeFromBlur();
      scheduleSave.flush();
    };
  }, [device, navigation, scheduleSave]);

  usePreventRemove(error !== null, async ({ data }) => {
    const isDiscarded = await confirmAction({
      title: t("common.discard.title"),
      message: formatError(error),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      isDestructive: true,
    });
    if (isDiscarded) {
      navigation.dispatch(data.action);
    }
  });

  function changeText(newText) {
    setText(newText);
    if (!findInputError(noteSchema, newText)) {
      scheduleSave(newText);
    }
  }

  return {
    text,
    changeText,
    error,
    isSaved,
    flushSave: () => scheduleSave.flush(),
    retrySave: error && !inputError ? () => mutate({ note: text }) : null,
  };
}
