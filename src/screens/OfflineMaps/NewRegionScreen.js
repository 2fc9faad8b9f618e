// PLACEHOLDER
import { Screen } from "../../components/Screen";

export function NewRegionScreen() {
  return <Screen />;
}
