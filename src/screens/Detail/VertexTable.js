import { useMemo } from "react";
import { SectionList, View } from "react-native";
import { useOverlays } from "../../components/overlays/useOverlays";
import { Section } from "../../components/Section";
import { useCopyText } from "../../components/useCopyText";
import { useLocalizer } from "../../state/AppContext";
import { formatCoordinateForClipboard } from "../../utils/coordinates/formatCoordinate";
import { listRings } from "../../utils/geometry/ring";
import { PENDING_TEXT } from "./useShapeInspection";
import { VertexRow } from "./VertexRow";

// Android passes the clipboard through a Binder transaction of at most 1 MB, and a point takes about 22 bytes.
const MAX_COPIED_POINT_COUNT = 20_000;

const getVertexKey = (_point, index) => String(index);

function RingHeading({ ring, ringIndex, holeAreasM2 }) {
  const { t, formatArea } = useLocalizer();
  const { showToast } = useOverlays();
  const copyText = useCopyText();
  const formatHoleArea = () => (holeAreasM2 ? formatArea(holeAreasM2[ringIndex - 1]) : PENDING_TEXT);

  function copyRing() {
    if (ring.length > MAX_COPIED_POINT_COUNT) {
      showToast(t("detail.points.tooManyToCopy", { maxCount: MAX_COPIED_POINT_COUNT }), { tone: "info" });
    } else {
      copyText(ring.map(formatCoordinateForClipboard).join("\n"));
    }
  }

  return (
    <View className="w-full max-w-content self-center px-4 pb-3 pt-4">
      <Section
        title={
          ringIndex === 0
            ? t("common.points")
            : t("detail.points.holeTitle", { number: ringIndex, area: formatHoleArea() })
        }
        action={{ label: t("detail.points.copyAll"), onPress: copyRing }}
      />
    </View>
  );
}

/** Lists the outline's vertices, then each hole's. Other props go to SectionList. */
export function VertexTable({ measurement: { kind, points, holes }, holeAreasM2, ...listProps }) {
  const sections = useMemo(
    () => listRings({ points, holes }).map((ring, ringIndex) => ({ key: String(ringIndex), ringIndex, data: ring })),
    [points, holes],
  );
  return (
    <SectionList
      testID="vertex-table"
      sections={sections}
      keyExtractor={getVertexKey}
      renderSectionHeader={({ section }) => (
        <RingHeading ring={section.data} ringIndex={section.ringIndex} holeAreasM2={holeAreasM2} />
      )}
      renderItem={({ section, index }) => <VertexRow ring={section.data} index={index} isClosed={kind === "area"} />}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      // Android would otherwise detach the native map in the header when it scrolls out of view.
      removeClippedSubviews={false}
      windowSize={5}
      scrollEventThrottle={32}
      {...listProps}
    />
  );
}
