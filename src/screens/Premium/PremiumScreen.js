// PLACEHOLDER
import { Screen } from "../../components/Screen";

export function PremiumScreen() {
  return <Screen />;
}
