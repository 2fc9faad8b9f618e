import { useLocalizer } from "../state/AppContext";
import { AppText } from "./AppText";

/** A large area with its unit, in white for a GradientCard. */
export function AreaHeadline({ areaM2 }) {
  const { formatAreaValue, getAreaUnitSymbol } = useLocalizer();
  return (
    <AppText variant="readout" className="text-white">
      {formatAreaValue(areaM2)}{" "}
      <AppText variant="row" className="tracking-[0px] text-white">
        {getAreaUnitSymbol()}
      </AppText>
    </AppText>
  );
}
