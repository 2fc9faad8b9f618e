// PLACEHOLDER
import { Screen } from "../../components/Screen";

export function OfflineMapsScreen() {
  return <Screen />;
}
