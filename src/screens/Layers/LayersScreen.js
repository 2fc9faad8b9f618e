// PLACEHOLDER
import { Screen } from "../../components/Screen";

export function LayersScreen() {
  return <Screen />;
}
