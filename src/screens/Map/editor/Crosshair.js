import Svg, { Circle, Path } from "react-native-svg";
import { MapAnchor } from "../../../components/map/MapAnchor";
import { COLORS, MAP_OUTLINE } from "../../../utils/theme";

const ARMS_PATH = "M0 -23V-9M0 9V23M-23 0H-9M9 0H23";

export function Crosshair({ position }) {
  return (
    <MapAnchor position={position}>
      <Svg testID="crosshair" width={56} height={56} viewBox="-28 -28 56 56">
        <Path d={ARMS_PATH} stroke={MAP_OUTLINE.casingColor} strokeWidth={5.5} strokeLinecap="round" />
        <Path d={ARMS_PATH} stroke={COLORS.white} strokeWidth={2.5} strokeLinecap="round" />
        <Circle r={2.75} fill={COLORS.white} stroke={MAP_OUTLINE.casingColor} strokeWidth={1.5} />
      </Svg>
    </MapAnchor>
  );
}
