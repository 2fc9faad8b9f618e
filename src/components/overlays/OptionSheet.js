import { OptionRow } from "../OptionRow";
import { RowGroup } from "../RowGroup";
import { Sheet } from "./Sheet";

/**
 * A menu that closes with the chosen option's `value`. Each option holds a `value` and an OptionRow's props.
 * With `selectedValue` it is a single choice.
 */
export function OptionSheet({ title, subtitle, options, selectedValue, onClose }) {
  const getSelectionProps = (value) =>
    selectedValue === undefined ? { trailing: null } : { isSelected: value === selectedValue };
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <RowGroup>
        {options.map(({ value, ...rowProps }) => (
          <OptionRow key={value} {...getSelectionProps(value)} {...rowProps} onPress={() => onClose(value)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
