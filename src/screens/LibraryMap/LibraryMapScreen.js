// PLACEHOLDER
import { Screen } from "../../components/Screen";

export function LibraryMapScreen() {
  return <Screen />;
}
