import { useEffect, useRef, useState } from "react";
import { ActivityIndicator, FlatList, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { AppText } from "../../components/AppText";
import { CELL_ROW_HEIGHT, CellRow } from "../../components/split/CellRow";
import { CutRow } from "../../components/split/CutRow";
import { useCellMeasurementPrompt } from "../../components/split/useCellMeasurementPrompt";
import { useLocalizer } from "../../state/AppContext";
import { COLORS } from "../../utils/theme";

const DIVIDER_CLASS_NAME = "border-t border-divider";
const MAX_ANIMATED_ROW_COUNT = 30;

const getRowLayout = (_cells, index) => ({ index, length: CELL_ROW_HEIGHT, offset: index * CELL_ROW_HEIGHT });
const getRowKey = ({ index }) => String(index);

/** Lists the cells, then the cuts, and scrolls to a selected cell that is out of view. */
function CellList({ measurement, split, selectedIndex, onSelect }) {
  const promptForCellMeasurement = useCellMeasurementPrompt(measurement);
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const [listHeight, setListHeight] = useState(0);

  useEffect(() => {
    const rowTop = selectedIndex * CELL_ROW_HEIGHT - scrollOffsetRef.current;
    if (selectedIndex !== null && (rowTop < 0 || rowTop + CELL_ROW_HEIGHT > listHeight)) {
      listRef.current.scrollToOffset({
        offset: Math.max(0, (selectedIndex - 1) * CELL_ROW_HEIGHT),
        animated: !isMotionReduced && Math.abs(rowTop) < MAX_ANIMATED_ROW_COUNT * CELL_ROW_HEIGHT,
      });
    }
  }, [selectedIndex, listHeight, isMotionReduced]);

  return (
    <FlatList
      ref={listRef}
      testID="split-list"
      data={split.cells}
      extraData={selectedIndex}
      keyExtractor={getRowKey}
      getItemLayout={getRowLayout}
      renderItem={({ item: cell }) => (
        <CellRow
          split={split}
          cell={cell}
          isSelected={cell.index === selectedIndex}
          className={cell.index > 0 ? DIVIDER_CLASS_NAME : ""}
          onPress={() => onSelect(cell.index)}
          onCreateMeasurement={() => promptForCellMeasurement(split, cell)}
        />
      )}
      ListFooterComponent={
        <>
          {split.cuts.map((cut) => (
            <CutRow key={cut.index} cut={cut} className={DIVIDER_CLASS_NAME} />
          ))}
        </>
      }
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
    />
  );
}

export function SplitList({ split, isPending, ...listProps }) {
  const { t } = useLocalizer();
  if (split) {
    return (
      <View className="flex-1 overflow-hidden rounded-card bg-card">
        <CellList split={split} {...listProps} />
      </View>
    );
  }
  return (
    <View className="flex-1 items-center justify-center rounded-card bg-card px-6">
      {isPending ? (
        <ActivityIndicator color={COLORS.accent} aria-label={t("common.loading")} />
      ) : (
        <AppText className="text-center text-secondary">{t("split.fixFields")}</AppText>
      )}
    </View>
  );
}
