import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useLocalizer } from "../../state/AppContext";
import { Button } from "../Button";
import { Sheet } from "../overlays/Sheet";
import { TextField } from "../TextField";

/** Asks for a name and closes with the result of `saveName(name)`. When that rejects, its error shows at the field. */
export function NameSheet({ title, initialName = "", maxLength, submitLabel, saveName, onClose }) {
  const { t, formatError } = useLocalizer();
  const [name, setName] = useState(initialName);
  // The mutation's own state changes too late to stop the second press of a double press.
  const isSubmittedRef = useRef(false);
  const mutation = useMutation({
    mutationFn: (typedName) => saveName(typedName),
    meta: { showsOwnError: true },
    onSuccess: (result) => onClose(result ?? true),
    onError: () => (isSubmittedRef.current = false),
  });

  function submitName() {
    if (!isSubmittedRef.current) {
      isSubmittedRef.current = true;
      mutation.mutate(name);
    }
  }

  return (
    <Sheet
      title={title}
      hasUnsavedInput={name !== initialName}
      footer={<Button label={submitLabel ?? t("common.save")} isBusy={mutation.isPending} onPress={submitName} />}
      onClose={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t("common.name")}
        value={name}
        characterLimit={maxLength}
        error={mutation.isError && mutation.variables === name ? formatError(mutation.error) : undefined}
        enterKeyHint="done"
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
