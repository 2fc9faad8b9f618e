import { TextField } from "../../components/TextField";

/** One of the two fields in the panel's row. */
export function NumberField(fieldProps) {
  return <TextField selectTextOnFocus className="flex-1" inputMode="decimal" enterKeyHint="done" {...fieldProps} />;
}
