// PLACEHOLDER
import { Screen } from "../../components/Screen";

export function LayerEditorScreen() {
  return <Screen />;
}
