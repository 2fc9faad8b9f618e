import { useRef, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KeyboardAvoider } from "../../components/KeyboardAvoider";
import { TOP_BAR_HEIGHT } from "../../components/TopBar";
import { RADII } from "../../utils/theme";
import { DetailActions } from "./DetailActions";
import { DetailHeading } from "./DetailHeading";
import { DetailTopBar } from "./DetailTopBar";
import { FiguresCard } from "./FiguresCard";
import { MapPreview } from "./MapPreview";
import { NoteField } from "./NoteField";
import { PhotoSection } from "./PhotoSection";
import { RoofPitchRow } from "./RoofPitchRow";
import { SplitSummary } from "./SplitSummary";
import { useShapeInspection } from "./useShapeInspection";
import { VertexTable } from "./VertexTable";

const MAP_HEIGHT_RATIO = 0.38;
const MIN_MAP_HEIGHT = 260;
const NOTE_TOP_MARGIN = 12;

/** Everything above the vertices is the table's header, so that one virtualized list scrolls the whole screen. */
export function MeasurementDetail({ measurement }) {
  const insets = useSafeAreaInsets();
  const tableRef = useRef(null);
  const noteOffsetRef = useRef(0);
  const [mapHeight, setMapHeight] = useState(MIN_MAP_HEIGHT);
  const [isMapScrolledAway, setIsMapScrolledAway] = useState(false);
  const inspection = useShapeInspection(measurement);
  const isArea = measurement.kind === "area";
  const contentScrollOffset = mapHeight - RADII.panel - insets.top - TOP_BAR_HEIGHT;

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen below another one can report an empty layout.
    if (layout.height > 0) {
      setMapHeight(Math.max(MIN_MAP_HEIGHT, Math.round(layout.height * MAP_HEIGHT_RATIO)));
    }
  }

  function scrollToNote() {
    const y = contentScrollOffset + noteOffsetRef.current - NOTE_TOP_MARGIN;
    tableRef.current.getScrollResponder().scrollTo({ y });
  }

  const header = (
    <>
      <MapPreview measurement={measurement} height={mapHeight} />
      <View className="rounded-t-panel bg-background" style={{ marginTop: -RADII.panel }}>
        <View className="w-full max-w-content gap-3 self-center px-4 pt-3">
          <DetailHeading measurement={measurement} />
          <FiguresCard measurement={measurement} inspection={inspection} />
          <DetailActions measurement={measurement} />
          <PhotoSection measurementId={measurement.id} />
          <View onLayout={({ nativeEvent }) => (noteOffsetRef.current = nativeEvent.layout.y)}>
            <NoteField measurement={measurement} onReveal={scrollToNote} />
          </View>
          {isArea && <RoofPitchRow measurement={measurement} />}
          {isArea && <SplitSummary measurement={measurement} />}
        </View>
      </View>
    </>
  );

  return (
    <View className="flex-1 bg-background" onLayout={handleLayout}>
      <KeyboardAvoider>
        <VertexTable
          ref={tableRef}
          measurement={measurement}
          holeAreasM2={inspection?.holeAreasM2}
          ListHeaderComponent={header}
          ListFooterComponent={<View style={{ height: insets.bottom + 24 }} />}
          onScroll={({ nativeEvent }) => setIsMapScrolledAway(nativeEvent.contentOffset.y > contentScrollOffset)}
        />
      </KeyboardAvoider>
      <DetailTopBar measurement={measurement} isOpaque={isMapScrolledAway} />
    </View>
  );
}
