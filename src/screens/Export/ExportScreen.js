// PLACEHOLDER
import { Screen } from "../../components/Screen";

export function ExportScreen() {
  return <Screen />;
}
