import { useLocalizer } from "../../state/AppContext";
import { OptionRow } from "../OptionRow";
import { PremiumBadge } from "./PremiumBadge";
import { usePremium } from "./usePremium";

/** An OptionRow that ends in `lockMark`, and tells a screen reader so, while `feature` is locked. */
export function LockableRow({ feature, lockMark = <PremiumBadge />, ...rowProps }) {
  const { t } = useLocalizer();
  const { isLocked } = usePremium();
  return (
    <OptionRow {...rowProps} {...(isLocked(feature) && { trailing: lockMark, statusLabel: t("common.premium") })} />
  );
}
