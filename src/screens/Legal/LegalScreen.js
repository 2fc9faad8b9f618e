// PLACEHOLDER
import { Screen } from "../../components/Screen";

export function LegalScreen() {
  return <Screen />;
}
