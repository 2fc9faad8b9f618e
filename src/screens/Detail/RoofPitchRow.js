import { OptionRow } from "../../components/OptionRow";
import { useOverlays } from "../../components/overlays/useOverlays";
import { RowGroup } from "../../components/RowGroup";
import { useLocalizer } from "../../state/AppContext";
import { convertPitchToRise } from "../../utils/geometry/roofPitch";
import { RoofPitchSheet } from "./RoofPitchSheet";

export function RoofPitchRow({ measurement }) {
  const { t, formatNumber } = useLocalizer();
  const { openOverlay } = useOverlays();
  const { roofPitchDeg } = measurement;
  const subtitle =
    roofPitchDeg === null
      ? t("detail.roof.invitation")
      : t("detail.roof.value", {
          degrees: formatNumber(roofPitchDeg, 1),
          rise: formatNumber(convertPitchToRise(roofPitchDeg), 1),
        });
  return (
    <RowGroup>
      <OptionRow
        icon="home-outline"
        tint="orange"
        title={t("detail.roof.title")}
        subtitle={subtitle}
        onPress={() => openOverlay(RoofPitchSheet, { measurement })}
      />
    </RowGroup>
  );
}
