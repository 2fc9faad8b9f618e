import Svg, { Circle, G, Path, Rect } from "react-native-svg";

const FIELD_PATHS = [
  "M0 0H58L52 40H0Z",
  "M58 0H112L110 44L52 40Z",
  "M112 0H160V48L110 44Z",
  "M0 40H52L45 90H0Z",
  "M52 40L110 44L108 90H45Z",
  "M110 44L160 48V90H108Z",
];
const ROAD_PATH = "M0 40H52L160 48M58 0L45 90";
const POND_PATH = "M122 62C130 54 150 57 152 67S142 83 132 81S115 70 122 62Z";
const TREE_CENTERS = [8, 18, 28, 38].flatMap((x) => [52, 62, 72, 82].map((y) => [x, y]));
const FURROW_PATH = [6, 12, 18, 24, 30, 36].map((y) => `M${61 - y / 7} ${y - 2}L109 ${y + 1}`).join("");

const AERIAL_PALETTE = {
  fields: ["#4C6B3C", "#A3976B", "#3D5A35", "#5F7D45", "#7C8A4E", "#45633A"],
  pond: "#2B4F55",
  road: "#B9B094",
};
const PALETTES = {
  satellite: AERIAL_PALETTE,
  hybrid: { ...AERIAL_PALETTE, road: "#FFFFFF" },
  standard: {
    fields: ["#D3EBD0", "#F1EFE8", "#F1EFE8", "#C5E4C3", "#F1EFE8", "#DDEFD8"],
    pond: "#9CCDF2",
    road: "#FFFFFF",
  },
  highDetail: {
    fields: ["#5B8A3C", "#CDB877", "#3F7038", "#8CA659", "#94A648", "#4E8040"],
    pond: "#256577",
    road: "#DDD3B4",
  },
};

function FineDetail() {
  return (
    <G>
      <Path d={FURROW_PATH} stroke="#9C8549" strokeWidth={1.5} />
      {TREE_CENTERS.map(([x, y]) => (
        <Circle key={`${x} ${y}`} cx={x} cy={y} r={3.4} fill="#27502A" />
      ))}
      <Rect x={66} y={54} width={24} height={8} fill="#C9573F" />
      <Rect x={66} y={62} width={24} height={8} fill="#A24230" />
    </G>
  );
}

function PlaceMarker({ labelColor }) {
  return (
    <G>
      <Circle cx={70} cy={66} r={4.5} fill="#EA4335" stroke="#FFFFFF" strokeWidth={2} />
      <Rect x={79} y={63.5} width={24} height={5} rx={2.5} fill={labelColor} />
    </G>
  );
}

/** The same few fields as each map style would show them. It fills its parent. */
export function MapStylePreview({ mapStyle }) {
  const { fields, pond, road } = PALETTES[mapStyle];
  const hasLabels = mapStyle === "hybrid" || mapStyle === "standard";
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 90" preserveAspectRatio="xMidYMid slice">
      {FIELD_PATHS.map((path, index) => (
        <Path key={path} d={path} fill={fields[index]} />
      ))}
      <Path d={POND_PATH} fill={pond} />
      {mapStyle === "standard" && <Path d={ROAD_PATH} stroke="#C9CED6" strokeWidth={7} fill="none" />}
      <Path d={ROAD_PATH} stroke={road} strokeWidth={hasLabels ? 4.5 : 2} fill="none" />
      {hasLabels && <PlaceMarker labelColor={mapStyle === "hybrid" ? "#FFFFFF" : "#7A828E"} />}
      {mapStyle === "highDetail" && <FineDetail />}
    </Svg>
  );
}
