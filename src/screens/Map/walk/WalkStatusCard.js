import { View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { TranslucentPanel } from "../../../components/TranslucentPanel";
import { useLocalizer, useStores } from "../../../state/AppContext";
import { AccuracyButton } from "./AccuracyButton";
import { useWalkActions } from "./useWalkActions";
import { WalkMessage } from "./WalkMessage";

// A straight track encloses a sliver that is only drift.
const MIN_MEAN_WIDTH_M = 2;

function WalkFigures() {
  const { t, formatArea, formatLength } = useLocalizer();
  const { draft, walk } = useStores();
  const distanceM = useStore(walk, (state) => state.distanceM);
  const areaM2 = useStore(walk, (state) => state.areaM2);
  // The track alone encloses the area only when it continues no earlier points.
  const enclosesArea = useStore(draft, ({ kind, points }) => kind === "area" && points.length === 0);
  return (
    <View className="shrink items-end pr-1">
      <AppText variant="row" isTabular className="text-right">
        {t("walk.distance", { distance: formatLength(distanceM) })}
      </AppText>
      {enclosesArea && areaM2 > distanceM * MIN_MEAN_WIDTH_M && (
        <AppText variant="caption" isTabular className="text-right text-secondary-on-glass">
          {t("walk.area", { area: formatArea(areaM2) })}
        </AppText>
      )}
    </View>
  );
}

function CornerButton() {
  const { t } = useLocalizer();
  const { walk } = useStores();
  const isAveraging = useStore(walk, (state) => state.cornerFixes !== null);
  const { addCorner } = useWalkActions();
  const actionProps = isAveraging
    ? { label: t("common.cancel"), onPress: walk.getState().cancelCorner }
    : { label: t("walk.addCorner"), onPress: addCorner };
  return <Button variant="tinted" className="min-h-touch shrink px-3" {...actionProps} />;
}

/** Floats above the panel in Walk mode. */
export function WalkStatusCard() {
  const isIdle = useStore(useStores().walk, (state) => state.phase === "idle");
  return (
    <TranslucentPanel className="gap-1.5 p-2.5">
      <View className="flex-row items-center justify-between gap-2">
        <AccuracyButton />
        {isIdle ? <CornerButton /> : <WalkFigures />}
      </View>
      <WalkMessage />
    </TranslucentPanel>
  );
}
