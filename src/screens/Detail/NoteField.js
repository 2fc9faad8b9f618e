import { useEffect, useEffectEvent, useState } from "react";
import { Keyboard } from "react-native";
import { Button } from "../../components/Button";
import { TextField } from "../../components/TextField";
import { useLocalizer } from "../../state/AppContext";
import { MAX_NOTE_LENGTH } from "../../utils/schemas/librarySchemas";
import { useNoteAutosave } from "./useNoteAutosave";

const MAX_VISIBLE_LINE_COUNT = 5;

/** `onReveal` must scroll the field into the part of the screen that the keyboard leaves free. */
export function NoteField({ measurement, onReveal }) {
  const { t, formatError } = useLocalizer();
  const { text, changeText, error, isSaved, flushSave, retrySave } = useNoteAutosave(measurement);
  const [isFocused, setIsFocused] = useState(false);

  const revealField = useEffectEvent(onReveal);
  useEffect(() => {
    if (isFocused) {
      const subscription = Keyboard.addListener("keyboardDidShow", () => revealField());
      return () => subscription.remove();
    }
  }, [isFocused]);

  function handleBlur() {
    setIsFocused(false);
    flushSave();
  }

  const statusText = isSaved && text !== "" ? t("detail.note.saved") : t("detail.note.hint");
  return (
    <>
      <TextField
        multiline
        rows={MAX_VISIBLE_LINE_COUNT}
        label={t("detail.note.label")}
        placeholder={t("detail.note.placeholder")}
        value={text}
        characterLimit={MAX_NOTE_LENGTH}
        error={error && formatError(error)}
        hint={isFocused ? statusText : undefined}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
      />
      {retrySave && <Button variant="plain" className="self-start" label={t("common.retry")} onPress={retrySave} />}
    </>
  );
}
