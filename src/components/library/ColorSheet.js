import { useLocalizer } from "../../state/AppContext";
import { Card } from "../Card";
import { Sheet } from "../overlays/Sheet";
import { ColorPicker } from "./ColorPicker";

/** Closes with the chosen key of PLOT_COLORS. */
export function ColorSheet({ color, onClose }) {
  const { t } = useLocalizer();
  return (
    <Sheet title={t("library.color")} onClose={onClose}>
      <Card className="px-3">
        <ColorPicker color={color} onChange={onClose} />
      </Card>
    </Sheet>
  );
}
