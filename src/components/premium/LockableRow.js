import { useState } from "react";
import { View } from "react-native";
import { useLocalizer } from "../../state/AppContext";
import { COLORS } from "../../utils/theme";
import { Icon } from "../Icon";
import { OptionRow } from "../OptionRow";
import { PremiumBadge } from "./PremiumBadge";
import { usePremium } from "./usePremium";

// In a narrower row, the badge's text would leave the title too little room.
const MIN_WIDTH_FOR_BADGE = 340;

/** An OptionRow that ends in a lock, and tells a screen reader so, while `feature` is locked. */
export function LockableRow({ feature, ...rowProps }) {
  const { t } = useLocalizer();
  const { isLocked } = usePremium();
  const [isNarrow, setIsNarrow] = useState(false);
  const lockProps = isLocked(feature) && {
    trailing: isNarrow ? <Icon name="lock-closed" size={18} color={COLORS.warning} /> : <PremiumBadge />,
    statusLabel: t("common.premium"),
  };
  return (
    <View onLayout={({ nativeEvent }) => setIsNarrow(nativeEvent.layout.width < MIN_WIDTH_FOR_BADGE)}>
      <OptionRow {...rowProps} {...lockProps} />
    </View>
  );
}
