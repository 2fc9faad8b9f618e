// PLACEHOLDER
import { Screen } from "../../components/Screen";

export function ProjectScreen() {
  return <Screen />;
}
