import { useState } from "react";
import { useLocalizer } from "../../state/AppContext";
import { Button } from "../Button";
import { Sheet } from "../overlays/Sheet";
import { TextField } from "../TextField";
import { useExclusiveMutation } from "../useExclusiveMutation";

/** Asks for a name and closes with the result of `saveName(name)`. When that rejects, its error shows at the field. */
export function NameSheet({ title, initialName = "", maxLength, submitLabel, saveName, onClose }) {
  const { t, formatError } = useLocalizer();
  const [name, setName] = useState(initialName);
  const mutation = useExclusiveMutation({
    mutationFn: (typedName) => saveName(typedName),
    meta: { showsOwnError: true },
    onSuccess: (result) => onClose(result ?? true),
  });
  const submitName = () => mutation.mutate(name);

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
