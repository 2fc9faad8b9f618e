// PLACEHOLDER
import { Screen } from "../../components/Screen";

export function SplitScreen() {
  return <Screen />;
}
