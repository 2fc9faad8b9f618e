import { useLocalizer, usePlatform } from "../state/AppContext";
import { useOverlays } from "./overlays/useOverlays";

/** Returns a function that copies text to the clipboard and confirms it with a toast. */
export function useCopyText() {
  const { clipboard } = usePlatform();
  const { showToast, showError } = useOverlays();
  const { t } = useLocalizer();
  return (text) => clipboard.setText(text).then(() => showToast(t("common.copied")), showError);
}
