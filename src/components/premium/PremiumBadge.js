import { useLocalizer } from "../../state/AppContext";
import { Badge } from "../Badge";

/** Marks a control whose feature is locked. */
export function PremiumBadge() {
  const { t } = useLocalizer();
  return <Badge tone="warning" icon="lock-closed" label={t("common.premium")} />;
}
